import type { ReactNode } from 'react';

import { Button, Column, IconTile, Row, Text, type IconName } from '@/components/ui/primitives';
import type { LabelledAction } from '@/components/ui/primitives/Banner';
import type { Tone } from '@/constants/colors';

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
