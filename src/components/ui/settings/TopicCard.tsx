import type { ReactNode } from 'react';

import { Card, Column, Icon, IconTile, Row, Text, type IconName } from '@/components/ui/primitives';
import { useLinks } from '@/hooks/useLinks';

interface TopicCardProps {
  icon: IconName;
  topic: { title: string; body: string };
  /** Makes the card a link. */
  url?: string;
}

export function TopicCard({ icon, topic, url }: TopicCardProps): ReactNode {
  const { openUrl } = useLinks();
  return (
    <Card role="link" onPress={url ? () => openUrl(url) : undefined}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Column fill>
          <Text variant="subheading" role="heading">
            {topic.title}
          </Text>
        </Column>
        {url ? <Icon name="open-in-new" size={20} color="textMuted" /> : null}
      </Row>
      <Text variant="bodySmall" color="textMuted">
        {topic.body}
      </Text>
    </Card>
  );
}
