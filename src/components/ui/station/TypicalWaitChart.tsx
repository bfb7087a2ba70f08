import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Column, Row, Text } from '@/components/ui/primitives';
import { RADIUS } from '@/constants/layout';
import { createStyleHook } from '@/hooks/useTheme';
import { formatHour, formatWait } from '@/utils/format';
import type { TypicalDay } from '@domain/estimates/typicalDay';

const MAX_BAR_HEIGHT = 56;
const MIN_BAR_HEIGHT = 6;
/** A day of short waits is drawn with short bars, not stretched to the full height. */
const MIN_SCALE_MINUTES = 20;
const DAYTIME_START_HOUR = 6;
const AXIS_HOURS = [0, 6, 12, 18];

/** One bar an hour. A dot and a darker bar mark the current hour. */
export function TypicalWaitChart({ day }: { day: TypicalDay }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const firstHour = getFirstHour(day);
  const knownMinutes = day.minutesByHour.filter((minutes) => minutes !== null);
  const heightPerMinute = MAX_BAR_HEIGHT / Math.max(MIN_SCALE_MINUTES, ...knownMinutes);
  return (
    <Column accessible role="img" aria-label={describeChart(t, day)} gap="xs">
      <Row align="flex-end" style={styles.bars}>
        {day.minutesByHour.slice(firstHour).map((minutes, index) => (
          <Bar
            key={firstHour + index}
            height={minutes === null ? null : Math.max(MIN_BAR_HEIGHT, minutes * heightPerMinute)}
            isCurrent={firstHour + index === day.currentHour}
          />
        ))}
      </Row>
      <Row>
        {AXIS_HOURS.filter((hour) => hour >= firstHour).map((hour) => (
          <Column key={hour} fill>
            <Text variant="caption" color="textMuted">
              {formatHour(hour)}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** `height` is `null` for an hour without a typical wait. */
function Bar({ height, isCurrent }: { height: number | null; isCurrent: boolean }): ReactNode {
  const styles = useStyles();
  const barStyle = [styles.bar, isCurrent && styles.currentBar, { height }];
  return (
    <Column fill gap="xs">
      {isCurrent && <View style={styles.currentDot} />}
      <View style={height === null ? styles.baseline : barStyle} />
    </Column>
  );
}

/** The night is left out unless it has data or contains the current hour. */
function getFirstHour({ minutesByHour, currentHour }: TypicalDay): number {
  const firstKnownHour = minutesByHour.findIndex((minutes) => minutes !== null);
  return Math.min(firstKnownHour, currentHour) < DAYTIME_START_HOUR ? 0 : DAYTIME_START_HOUR;
}

function describeChart(t: TFunction, { minutesByHour }: TypicalDay): string {
  const entries = minutesByHour.flatMap((minutes, hour) =>
    minutes === null ? [] : `${formatHour(hour)} ${formatWait(t, minutes)}`,
  );
  return t('station.typical.chart', { entries: entries.join(', ') });
}

const useStyles = createStyleHook(({ colors }) => ({
  bars: { minHeight: MAX_BAR_HEIGHT, gap: 3 },
  bar: { borderRadius: 4, backgroundColor: colors.primarySoft },
  currentBar: { backgroundColor: colors.primary },
  baseline: { height: 2, backgroundColor: colors.border },
  currentDot: {
    alignSelf: 'center',
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
