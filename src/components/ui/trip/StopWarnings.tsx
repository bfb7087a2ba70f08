import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Row, type IconName } from '@/components/ui/primitives';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useStopWarnings } from '@/hooks/trip/useStopWarnings';
import { useStation } from '@/hooks/useStation';
import type { PlannedStop, StopWarning } from '@domain/trips/plan';

const BADGE_STYLES: Record<StopWarning, { tone: Tone; icon: IconName }> = {
  reported_unavailable: { tone: 'error', icon: 'alert' },
  earlier_no_gas: { tone: 'error', icon: 'gas-station-off' },
  closed_on_arrival: { tone: 'error', icon: 'clock-alert-outline' },
  low_pressure: { tone: 'warning', icon: 'gauge-low' },
  unverified: { tone: 'neutral', icon: 'help-circle-outline' },
};

export function StopWarnings({ stop }: { stop: PlannedStop }): ReactNode {
  const { t } = useTranslation();
  const listWarnings = useStopWarnings();
  const isClosed = useStation(stop.stationId)?.status === 'closed';
  const warnings = isClosed ? [] : listWarnings(stop);
  if (warnings.length === 0 && !isClosed) return null;
  return (
    <Row gap="xs" wrap style={styles.badges}>
      {isClosed && (
        <Badge tone="error" icon="cancel" label={t('common.station.closedPermanently')} />
      )}
      {warnings.map((warning) => (
        <Badge key={warning} {...BADGE_STYLES[warning]} label={t(`trip.warnings.${warning}`)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badges: { marginTop: SPACING.xs },
});
