import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Figure, Icon, Text } from '@/components/ui/primitives';
import { TONES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { WAIT_TONES } from '@/constants/waitTones';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { formatWaitValue } from '@/utils/format';
import { formatWaitSummary } from '@/utils/formatWaitSummary';
import { getWaitLevel, isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';

/** A station's live wait: minutes on its colour, or a symbol for no gas or no recent report. */
export function WaitTile({ estimate }: { estimate: WaitEstimate | undefined }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const level = getWaitLevel(estimate);
  const { foreground, background } = TONES[WAIT_TONES[level]];
  const minutes = level === 'no_gas' ? null : (estimate?.minutes ?? null);
  const icon = level === 'no_gas' ? 'gas-station-off' : 'gas-station';
  return (
    <Column
      accessible
      role="img"
      aria-label={formatWaitSummary(t, estimate)}
      align="center"
      justify="center"
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      {minutes === null ? (
        <Icon name={icon} size={26} color={foreground} />
      ) : (
        <>
          <Figure value={formatWaitValue(minutes)} size={22} color={foreground} />
          <Text
            variant="captionBold"
            color={foreground}
            maxFontSizeMultiplier={1.4}
            style={styles.unit}
          >
            {t('common.units.minuteUnit')}
          </Text>
        </>
      )}
      {minutes !== null && isReportedUnavailable(estimate) && (
        <Column align="center" justify="center" style={styles.warning}>
          <Icon name="exclamation-thick" size={14} color="onInverse" />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { minWidth: 56, minHeight: 56, padding: SPACING.xs, borderRadius: RADIUS.md },
  unit: { marginTop: -3 },
  warning: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 22,
    height: 22,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.inverse,
  },
}));
