import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '@/components/ui/primitives';
import { SPACING } from '@/constants/layout';
import { useAppStore } from '@/hooks/useRuntime';
import { formatHour, formatWait, joinParts } from '@/utils/format';
import { getTypicalDay } from '@domain/estimates/typicalDay';
import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import { getKolkataHourStart } from '@domain/time';

import { TypicalWaitChart } from './TypicalWaitChart';

interface TypicalWaitSectionProps {
  typicalWaits: TypicalWaits;
  openingHours: string | undefined;
}

export function TypicalWaitSection(props: TypicalWaitSectionProps): ReactNode {
  const { t } = useTranslation();
  const hourStart = useAppStore('clock', ({ now }) => getKolkataHourStart(now));
  const day = getTypicalDay(props.typicalWaits, props.openingHours, hourStart);
  if (!day) return null;

  const currentMinutes = day.minutesByHour[day.currentHour];
  const currentWait = currentMinutes === null ? null : formatWait(t, currentMinutes);
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap style={styles.header}>
        <Text variant="subheading" role="heading">
          {t(`station.typical.${day.dayType}`)}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('station.typical.best', { time: formatHour(day.bestHour) })}
        </Text>
      </Row>
      <TypicalWaitChart day={day} />
      <Text variant="caption" color="textMuted">
        {joinParts(
          currentWait && t('station.typical.atThisHour', { wait: currentWait }),
          t('station.typical.source'),
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { columnGap: SPACING.sm } });
