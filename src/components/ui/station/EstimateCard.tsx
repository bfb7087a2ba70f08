import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Column, Icon, Row, Text, type IconName } from '@/components/ui/primitives';
import { TONES, type ColorName } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { WAIT_TONES } from '@/constants/waitTones';
import { useAgeText } from '@/hooks/useAgeText';
import { useEstimate, useTypicalMinutes } from '@/hooks/useStation';
import { useTheme } from '@/hooks/useTheme';
import { formatWait } from '@/utils/format';
import { formatPumpWarning } from '@/utils/formatWaitSummary';
import { getWaitLevel } from '@domain/estimates/estimate';

import { LiveEstimate } from './LiveEstimate';

export function EstimateCard({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const estimate = useEstimate(stationId);
  const level = getWaitLevel(estimate);
  // The warning comes first, so that "closed, 0 min" is not read as a pump without a queue.
  const warning = level === 'no_gas' ? null : formatPumpWarning(t, estimate);
  const backgroundColor = colors[TONES[WAIT_TONES[level]].background];
  return (
    <>
      {warning !== null && <Banner tone="inverse" icon="alert" message={warning} />}
      <Column accessible gap="xs" style={[styles.card, { backgroundColor }]}>
        <EstimateSummary stationId={stationId} />
        <Text variant="caption" color={level === 'no_gas' ? 'onInverse' : 'textMuted'}>
          {t('common.wait.disclaimer')}
        </Text>
      </Column>
    </>
  );
}

function EstimateSummary({ stationId }: { stationId: string }): ReactNode {
  const { t } = useTranslation();
  const estimate = useEstimate(stationId);
  const typicalMinutes = useTypicalMinutes(stationId);
  const noGasAge = useAgeText(estimate?.noGasReportedAt);

  if (noGasAge !== null) {
    return (
      <Notice
        icon="gas-station-off"
        color="onInverse"
        title={t('common.wait.noGas')}
        message={t('station.estimate.noGasAge', { age: noGasAge })}
      />
    );
  }
  if (!estimate || estimate.minutes === null) {
    const message =
      typicalMinutes === undefined
        ? t('station.estimate.invitation')
        : t('station.typical.atThisHour', { wait: formatWait(t, typicalMinutes) });
    return <Notice icon="gas-station" title={t('common.wait.noRecentUpdate')} message={message} />;
  }
  return <LiveEstimate estimate={estimate} minutes={estimate.minutes} />;
}

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  color?: ColorName;
}

function Notice({ icon, title, message, color }: NoticeProps): ReactNode {
  return (
    <Row gap="md" style={styles.notice}>
      <Icon name={icon} size={40} color={color ?? 'textMuted'} />
      <Column fill>
        <Text variant="heading" color={color}>
          {title}
        </Text>
        <Text variant="bodySmall" color={color}>
          {message}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADIUS.lg },
  notice: { paddingVertical: SPACING.xs },
});
