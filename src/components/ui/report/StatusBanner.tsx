import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BannerBody, Column, Icon, Row, Text, type IconName } from '@/components/ui/primitives';
import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

interface StatusBannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  /** Trailing buttons. */
  children?: ReactNode;
}

/** A two-line banner whose outline keeps it legible on the map. */
export function StatusBanner(props: StatusBannerProps): ReactNode {
  const { tone, icon, title, message, children } = props;
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const colorStyle = { backgroundColor: colors[background], borderColor: colors.border };
  return (
    <Row aria-live="polite" style={[styles.banner, colorStyle]}>
      <Icon name={icon} color={foreground} />
      <BannerBody actions={children}>
        <Column accessible style={styles.text}>
          <Text variant="label" color={foreground} numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption">{message}</Text>
        </Column>
      </BannerBody>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingLeft: SPACING.md, borderWidth: 1, borderRadius: RADIUS.lg },
  text: { paddingVertical: SPACING.sm, paddingHorizontal: 10 },
});
