import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';

import { BannerBody } from './BannerBody';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  action?: LabelledAction;
}

export function Banner({ tone, icon, message, action }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const actionWidth = useIsLargeText() ? '100%' : '48%';
  const actionLink = action && (
    <Touchable onPress={action.onPress} style={[styles.action, { maxWidth: actionWidth }]}>
      <Text variant="label" color={foreground} align="center" style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <Row
      gap="sm"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={20} color={foreground} />
      <BannerBody actions={actionLink}>
        <Text variant="label" color={foreground} style={styles.message}>
          {message}
        </Text>
      </BannerBody>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
  message: { paddingVertical: 10 },
  action: { justifyContent: 'center', paddingLeft: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
