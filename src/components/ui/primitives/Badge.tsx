import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.md,
  },
  label: { flexShrink: 1 },
});
