import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Text } from '@/components/ui/primitives';
import { useModerationAction } from '@/hooks/moderation/useModerationAction';
import { useAgeText } from '@/hooks/useAgeText';
import type { Suspension } from '@domain/moderation/callables';

import { ActionButton } from './ActionButton';
import { ReportSummary } from './ReportSummary';

export function SuspensionCard({ item }: { item: Suspension }): ReactNode {
  const { t } = useTranslation();
  const age = useAgeText(item.createdAt);
  const action = useModerationAction({
    sendRequest: (backend) => backend.callFunction('reinstateReporter', { suspensionId: item.id }),
    successMessage: t('moderation.suspension.reinstated'),
    itemId: item.id,
  });
  return (
    <Card>
      <Badge tone="error" icon="account-cancel" label={t('moderation.suspension.since', { age })} />
      {item.report ? (
        <ReportSummary report={item.report} />
      ) : (
        <Text variant="bodySmall">{t('moderation.suspension.carriedOver')}</Text>
      )}
      <ActionButton
        action={action}
        variant="secondary"
        icon="account-check-outline"
        label={t('moderation.suspension.reinstate')}
      />
    </Card>
  );
}
