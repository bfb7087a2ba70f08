import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Figure, Icon, Row, Text } from '@/components/ui/primitives';
import { TONES } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { WAIT_TONES } from '@/constants/waitTones';
import { useAgeText } from '@/hooks/useAgeText';
import { createStyleHook } from '@/hooks/useTheme';
import { formatWaitValue } from '@/utils/format';
import { getWaitLevel, type WaitEstimate } from '@domain/estimates/estimate';

interface LiveEstimateProps {
  estimate: WaitEstimate;
  minutes: number;
}

export function LiveEstimate({ estimate, minutes }: LiveEstimateProps): ReactNode {
  const { t } = useTranslation();
  const age = useAgeText(estimate.latestAt);
  const color = TONES[WAIT_TONES[getWaitLevel(estimate)]].foreground;
  return (
    <Column>
      <Row justify="space-between" wrap>
        <Text variant="label" color={color}>
          {t('station.estimate.title')}
        </Text>
        <FreshnessBadge isFresh={estimate.freshness === 'fresh'} />
      </Row>
      <Row gap="sm">
        <Row gap="xs" align="baseline">
          <Figure value={formatWaitValue(minutes)} size={48} color={color} />
          <Text variant="subheading" color={color} maxFontSizeMultiplier={1.4}>
            {t('common.units.minuteUnit')}
          </Text>
        </Row>
        <Column fill>
          {estimate.vehicles !== null && (
            <Text variant="subheading" align="right">
              {t('common.units.vehicles', { count: estimate.vehicles })}
            </Text>
          )}
          <Text variant="caption" color="textMuted" align="right">
            {t('station.estimate.basis', { count: estimate.reportCount, age })}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

function FreshnessBadge({ isFresh }: { isFresh: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isFresh ? 'successText' : 'textMuted';
  return (
    <Row gap="xs" style={styles.badge}>
      <Icon name={isFresh ? 'circle' : 'history'} size={isFresh ? 8 : 14} color={color} />
      <Text variant="captionBold" color={color}>
        {t(isFresh ? 'station.estimate.fresh' : 'station.estimate.stale')}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
}));
