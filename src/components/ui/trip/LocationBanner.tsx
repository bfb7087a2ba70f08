import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/primitives';
import { useLocationAccessAction } from '@/hooks/useLocationAccessAction';
import { usePosition } from '@/hooks/usePosition';
import { useAppStore } from '@/hooks/useRuntime';

/** Says that the position is unknown, and offers the settings if the permission is the cause. */
export function LocationBanner({ message }: { message: string }): ReactNode {
  const action = useLocationAccessAction();
  // Checks again on return from the settings.
  usePosition();
  const isDenied = useAppStore('location', (state) => state.permission === 'denied');
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      message={message}
      action={isDenied ? action : undefined}
    />
  );
}
