import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { formatOfflineLabel } from '@/utils/formatOfflineLabel';

interface OfflineBannerProps {
  hasFailed?: boolean;
  updatedAt?: number;
}

/** Labels cached waits while offline or after a failed request. The props default to the poll's. */
export function OfflineBanner(props: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const hasFailed = useAppStore('estimates', (state) => props.hasFailed ?? state.hasPollFailed);
  const updatedAt = useAppStore('estimates', (state) => props.updatedAt ?? state.updatedAt);
  const message = useAppStore('clock', ({ now }) => formatOfflineLabel(t, updatedAt, now));
  if (isOnline && !hasFailed) return null;
  return <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}
