import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import { useLinks } from '@/hooks/useLinks';
import { usePosition } from '@/hooks/usePosition';
import { useAppStore } from '@/hooks/useRuntime';

/** Says that the position is unknown, and offers the settings if the permission is the cause. */
export function LocationBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinks();
  // Checks again on return from the settings.
  usePosition();
  const isDenied = useAppStore('location', (state) => state.permission === 'denied');
  const action = { label: t('common.actions.openSettings'), onPress: openSystemSettings };
  return (
    <Banner
      tone="warning"
      icon="crosshairs-off"
      message={message}
      action={isDenied ? action : undefined}
    />
  );
}
