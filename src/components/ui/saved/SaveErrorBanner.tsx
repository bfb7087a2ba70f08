import type { ReactNode } from 'react';

import { Banner, ErrorBanner } from '@/components/ui/primitives';
import { ListFullError } from '@/store/trip/ownedListStore';

interface SaveErrorBannerProps {
  error: unknown;
  listFullMessage: string;
}

export function SaveErrorBanner({ error, listFullMessage }: SaveErrorBannerProps): ReactNode {
  if (error instanceof ListFullError) {
    return <Banner tone="warning" icon="alert-outline" message={listFullMessage} />;
  }
  return <ErrorBanner error={error} />;
}
