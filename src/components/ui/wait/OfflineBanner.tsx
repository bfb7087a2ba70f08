import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { formatOfflineLabel } from '@/utils/formatOfflineLabel';

/** Labels cached waits while there is no network or the latest poll failed. */
export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const hasPollFailed = useAppStore('estimates', (state) => state.hasPollFailed);
  const updatedAt = useAppStore('estimates', (state) => state.updatedAt);
  const message = useAppStore('clock', ({ now }) => formatOfflineLabel(t, updatedAt, now));
  if (isOnline && !hasPollFailed) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}
