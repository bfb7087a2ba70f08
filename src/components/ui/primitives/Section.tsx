import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" color="textMuted" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
