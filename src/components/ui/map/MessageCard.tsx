import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button, Column, IconTile, Row, Text, type IconName } from '@/components/ui/primitives';
import type { LabelledAction } from '@/components/ui/primitives/Banner';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';

import { CARD_FONT_SCALE_LIMIT, MapCard } from './MapCard';

interface MessageCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action: LabelledAction;
}

export function MessageCard({ icon, tone, title, message, action }: MessageCardProps): ReactNode {
  return (
    <MapCard>
      <Row gap="md">
        <IconTile icon={icon} tone={tone} size={48} />
        <Column fill>
          <Text variant="subheading" role="heading" maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={CARD_FONT_SCALE_LIMIT}>
            {message}
          </Text>
        </Column>
      </Row>
      <Button {...action} />
    </MapCard>
  );
}

export function ProgressCard({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <MapCard>
      <Row gap="md" accessible role="progressbar" aria-label={label} style={styles.progress}>
        <ActivityIndicator color={colors.primary} />
        <Column fill>
          <Text variant="subheading">{label}</Text>
        </Column>
      </Row>
    </MapCard>
  );
}

const styles = StyleSheet.create({
  progress: { padding: SPACING.xs },
});
