import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, ListRow, Section } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';

const ITEM_APPEARANCES = {
  identity: { icon: 'account-outline', tone: 'error' },
  savedData: { icon: 'bookmark-outline', tone: 'error' },
  localData: { icon: 'cellphone', tone: 'error' },
  contributions: { icon: 'incognito', tone: 'neutral' },
  suspension: { icon: 'account-lock-outline', tone: 'warning' },
} as const;

/** What deleting the account removes, and what stays. */
export function DeletionSummary(): ReactNode {
  const { t } = useTranslation();
  const isSuspended = useAppStore('session', (state) => state.profile?.isSuspended);
  return (
    <>
      <Banner tone="error" icon="alert-outline" message={t('account.deletion.warning')} />
      <Section title={t('account.deletion.removed')}>
        <SummaryRow item="identity" />
        <SummaryRow item="savedData" />
        <SummaryRow item="localData" />
      </Section>
      <Section title={t('account.deletion.kept')}>
        <SummaryRow item="contributions" />
        {isSuspended && <SummaryRow item="suspension" />}
      </Section>
    </>
  );
}

function SummaryRow({ item }: { item: keyof typeof ITEM_APPEARANCES }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      {...ITEM_APPEARANCES[item]}
      title={t(`account.deletion.items.${item}.title`)}
      description={t(`account.deletion.items.${item}.description`)}
    />
  );
}
