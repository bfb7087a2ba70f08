import type { ReactNode } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Column, Row } from './Stack';

interface BannerBodyProps {
  children: ReactNode;
  actions: ReactNode;
}

/** A banner's text with its actions beside it, or below it when the text is large. */
export function BannerBody({ children, actions }: BannerBodyProps): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) {
    return (
      <Column fill>
        {children}
        <Row justify="flex-end">{actions}</Row>
      </Column>
    );
  }
  return (
    <Row fill>
      <Column fill>{children}</Column>
      {actions}
    </Row>
  );
}
