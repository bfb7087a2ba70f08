import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Column, EmptyState, ErrorBanner, ErrorState } from '@/components/ui/primitives';
import { SkeletonList } from '@/components/ui/skeletons/SkeletonList';
import { useOwnedList } from '@/hooks/trip/useOwnedList';
import { useAppStore } from '@/hooks/useRuntime';
import type { OwnedListStore } from '@/store/trip/ownedListStore';

interface OwnedListProps<Fields, Document> {
  store: OwnedListStore<Fields, Document>;
  guestTitle: string;
  emptyState: ReactNode;
  renderDocument: (document: Document) => ReactNode;
  footer?: ReactNode;
}

/** The driver's trips or vehicles, with the guest, loading, error, empty and offline states. */
export function OwnedList<Fields, Document>({
  store,
  guestTitle,
  emptyState,
  renderDocument,
  footer,
}: OwnedListProps<Fields, Document>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useAppStore('device', (state) => state.isOnline);
  const { ownerId, documents, refreshError, refreshDocuments } = useOwnedList(store);

  if (ownerId === null) {
    const action = {
      label: t('common.actions.signIn'),
      onPress: () => navigation.navigate('SignIn'),
    };
    return (
      <EmptyState
        illustration="account"
        title={guestTitle}
        message={t('saved.guestMessage')}
        action={action}
      />
    );
  }
  if (documents === null) {
    return refreshError ? (
      <ErrorState error={refreshError} onRetry={refreshDocuments} />
    ) : (
      <SkeletonList rowCount={3} rowHeight={92} />
    );
  }
  return (
    <>
      {isOnline ? (
        <ErrorBanner error={refreshError} onRetry={refreshDocuments} />
      ) : (
        <Banner tone="warning" icon="cloud-off-outline" message={t('saved.offline')} />
      )}
      {documents.length === 0 ? (
        emptyState
      ) : (
        <>
          <Column gap="sm">{documents.map(renderDocument)}</Column>
          {footer}
        </>
      )}
    </>
  );
}
