import type { ReactNode } from 'react';

import { Column, Text } from '@/components/ui/primitives';

interface FieldGroupProps {
  label: string;
  /** Replaces `label`, so that the controls stay where they are. */
  error?: string;
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

export function FieldGroup({
  label,
  error,
  role = 'radiogroup',
  children,
}: FieldGroupProps): ReactNode {
  return (
    <Column gap="sm" role={role} aria-label={label}>
      <Text variant="label" color={error ? 'errorText' : 'textMuted'} aria-live="polite">
        {error ?? label}
      </Text>
      {children}
    </Column>
  );
}
