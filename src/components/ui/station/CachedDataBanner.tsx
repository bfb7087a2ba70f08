import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/primitives';
import type { StationDetailQuery } from '@/hooks/station/useStationDetail';
import { useAppStore } from '@/hooks/useRuntime';
import { formatOfflineLabel } from '@/utils/formatOfflineLabel';

/** Like `OfflineBanner`, but follows the station's own request: the map does not poll meanwhile. */
export function CachedDataBanner({ query }: { query: StationDetailQuery }): ReactNode {
  const { t } = useTranslation();
  const isCurrent = useAppStore('device', ({ isOnline }) => isOnline && !query.error);
  const polledAt = useAppStore('estimates', (state) => state.updatedAt);
  const updatedAt = query.detail?.serverTime ?? polledAt;
  const label = useAppStore('clock', ({ now }) => formatOfflineLabel(t, updatedAt, now));
  return isCurrent ? null : <Banner tone="warning" icon="cloud-off-outline" message={label} />;
}
