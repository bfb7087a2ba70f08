import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, QueryList } from '@/components/ui/primitives';
import { useModerationList } from '@/hooks/moderation/useModerationList';
import type { ModerationListItems, ModerationListName } from '@domain/moderation/callables';

import { FlaggedReportCard } from './FlaggedReportCard';
import { HiddenReportCard } from './HiddenReportCard';
import { PendingCorrectionCard } from './PendingCorrectionCard';
import { SuspensionCard } from './SuspensionCard';

const ITEM_CARDS: {
  [Name in ModerationListName]: ComponentType<{ item: ModerationListItems[Name] }>;
} = {
  listFlaggedReports: FlaggedReportCard,
  listPendingCorrections: PendingCorrectionCard,
  listHiddenReports: HiddenReportCard,
  listSuspensions: SuspensionCard,
};

export function ModerationList<Name extends ModerationListName>({
  name,
}: {
  name: Name;
}): ReactNode {
  const { t } = useTranslation();
  const query = useModerationList(name);
  const { hasNextPage, isFetching, fetchNextPage } = query;

  function loadNextPage(): void {
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  const moreButton = (
    <Button
      variant="text"
      label={t('moderation.showMore')}
      isLoading={isFetching}
      onPress={loadNextPage}
    />
  );
  return (
    <QueryList<ModerationListItems[Name]>
      query={query}
      ItemCard={ITEM_CARDS[name]}
      emptyState={<EmptyList name={name} />}
      footer={hasNextPage ? moreButton : undefined}
      onEndReached={loadNextPage}
    />
  );
}

function EmptyList({ name }: { name: ModerationListName }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="done"
      title={t(`moderation.lists.${name}.emptyTitle`)}
      message={t(`moderation.lists.${name}.emptyMessage`)}
    />
  );
}
