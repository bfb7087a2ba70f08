import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CorrectionSummary } from '@/components/ui/corrections/CorrectionSummary';
import { Banner, Card, Column, Icon, Row, Text } from '@/components/ui/primitives';
import { TONES } from '@/constants/colors';
import type { Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import type { Coordinates } from '@domain/geo/coordinates';
import type { PendingCorrection } from '@domain/moderation/correction';
import type { Station } from '@domain/stations/station';

interface SuggestedChangeProps {
  correction: PendingCorrection;
  /** `undefined` for a new station. */
  station: Station | undefined;
}

/** A driver's correction with the value before and after it. */
export function SuggestedChange(props: SuggestedChangeProps): ReactNode {
  const { t } = useTranslation();
  const change = formatChange(t, props);
  return (
    <Card>
      <CorrectionSummary correction={props.correction} />
      {change ? (
        <Row gap="xs" align="stretch">
          <ValueTile tone="neutral" label={t('moderation.change.before')} value={change.before} />
          <Column justify="center">
            <Icon name="arrow-right" color="textMuted" />
          </Column>
          <ValueTile tone="primary" label={t('moderation.change.after')} value={change.after} />
        </Row>
      ) : (
        <Banner tone="info" icon="pencil-outline" message={t('moderation.change.editBelow')} />
      )}
    </Card>
  );
}

function ValueTile({
  tone,
  label,
  value,
}: {
  tone: Tone;
  label: string;
  value: string;
}): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Column fill accessible style={[styles.tile, { backgroundColor }]}>
      <Text variant="captionBold" color={foreground}>
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </Column>
  );
}

function formatChange(
  t: TFunction,
  { correction, station }: SuggestedChangeProps,
): { before: string; after: string } | null {
  if (!station) {
    return { before: t('moderation.change.notListed'), after: t('moderation.change.listed') };
  }
  if (correction.kind === 'wrong_location') {
    return { before: formatCoordinates(station), after: formatCoordinates(correction) };
  }
  if (correction.kind === 'closed') {
    const before = t(`moderation.station.statuses.${station.status}`);
    return { before, after: t('moderation.station.statuses.closed') };
  }
  return null;
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

const styles = StyleSheet.create({
  tile: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.sm },
});
