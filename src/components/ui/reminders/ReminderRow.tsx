import type { ReactNode } from 'react';

export function ReminderRow(): ReactNode {
  return null;
}
