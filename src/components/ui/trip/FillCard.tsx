import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Figure, IconButton, Row, Text } from '@/components/ui/primitives';
import { MIN_TOUCH_SIZE } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { formatDistance } from '@/utils/format';
import { getUsableRangeKm } from '@domain/trips/vehicle';
import type { VehicleSpec } from '@domain/trips/vehicle';

const STEP_PCT = 5;

interface FillCardProps {
  fillPct: number;
  vehicle: VehicleSpec | null;
  onChange: (fillPct: number) => void;
}

export function FillCard({ fillPct, vehicle, onChange }: FillCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card>
      <Row gap="md">
        <Column fill>
          <Text variant="subheading">{t('trip.fill.label')}</Text>
          <RangeText fillPct={fillPct} vehicle={vehicle} />
        </Column>
        <Figure value={`${fillPct}%`} size={32} color="primaryText" />
      </Row>
      <Row gap="sm">
        <IconButton
          icon="minus"
          variant="tinted"
          accessibilityLabel={t('trip.fill.decrease')}
          isDisabled={fillPct === 0}
          onPress={() => onChange(Math.max(0, fillPct - STEP_PCT))}
        />
        <Column fill>
          <Slider
            accessibilityLabel={t('trip.fill.label')}
            tapToSeek
            minimumValue={0}
            maximumValue={100}
            step={STEP_PCT}
            value={fillPct}
            onValueChange={(value) => onChange(Math.round(value))}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.inputBorder}
            thumbTintColor={colors.primary}
            thumbSize={26}
            style={styles.slider}
          />
        </Column>
        <IconButton
          icon="plus"
          variant="tinted"
          accessibilityLabel={t('trip.fill.increase')}
          isDisabled={fillPct === 100}
          onPress={() => onChange(Math.min(100, fillPct + STEP_PCT))}
        />
      </Row>
    </Card>
  );
}

function RangeText({ fillPct, vehicle }: Omit<FillCardProps, 'onChange'>): ReactNode {
  const { t } = useTranslation();
  const rangeKm = vehicle && getUsableRangeKm(vehicle, fillPct);

  function formatRange(): string {
    if (rangeKm === null) return t('trip.fill.noVehicle');
    if (rangeKm === 0) return t('trip.fill.atReserve');
    return t('trip.fill.range', { distance: formatDistance(t, rangeKm) });
  }

  return (
    <Text variant="caption" color={rangeKm === 0 ? 'errorText' : 'textMuted'} aria-live="polite">
      {formatRange()}
    </Text>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
});
