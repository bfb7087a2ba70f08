import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/primitives';
import { useModerationAction } from '@/hooks/moderation/useModerationAction';

interface SuspendReporterDialogProps {
  reportId: string;
  onClose: () => void;
}

export function SuspendReporterDialog({
  reportId,
  onClose,
}: SuspendReporterDialogProps): ReactNode {
  const { t } = useTranslation();
  const { runAction, isPending, error } = useModerationAction({
    sendRequest: (backend) => backend.callFunction('suspendReporter', { reportId }),
    successMessage: t('moderation.suspension.suspended'),
    refusalMessages: {
      'already-exists': t('moderation.suspension.alreadySuspended'),
      'failed-precondition': t('moderation.suspension.isModerator'),
      'not-found': t('moderation.suspension.isDeleted'),
    },
    onDecided: onClose,
  });
  return (
    <ConfirmDialog
      isDestructive
      title={t('moderation.suspension.confirmTitle')}
      message={t('moderation.suspension.confirmMessage')}
      confirmLabel={t('moderation.suspension.confirm')}
      isLoading={isPending}
      error={error}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
}
