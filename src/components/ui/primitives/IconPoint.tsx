import type { ReactNode } from 'react';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** One point of an explanation: an icon and a sentence. */
export function IconPoint({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <Row gap="md">
      <IconTile icon={icon} />
      <Column fill>
        <Text>{text}</Text>
      </Column>
    </Row>
  );
}
