import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletionSummary } from '@/components/ui/account/DeletionSummary';
import {
  Button,
  ConfirmDialog,
  ErrorBanner,
  Screen,
  ScreenHeader,
} from '@/components/ui/primitives';
import { useCloseOnSuccess } from '@/hooks/account/useCloseOnSuccess';
import { useAppStore } from '@/hooks/useRuntime';
import { useUserId } from '@/hooks/useSession';

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslation();
  const header = <ScreenHeader title={t('account.deletion.title')} />;
  return (
    <Screen header={header} footer={<DeletionActions />}>
      <DeletionSummary />
    </Screen>
  );
}

function DeletionActions(): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [initialUserId] = useState(useUserId());
  const deletedUserId = useAppStore('session', (state) => state.deletedUserId);
  const deletion = useMutation({
    mutationFn: useAppStore('session', (state) => state.deleteAccount),
  });
  useCloseOnSuccess(deletedUserId === initialUserId, t('account.deletion.success'));

  function handleConfirm(): void {
    setIsConfirming(false);
    deletion.mutate();
  }

  return (
    <>
      <ErrorBanner error={deletion.error} />
      <Button
        variant="danger"
        icon="delete-outline"
        label={t(deletion.isPending ? 'account.deletion.pending' : 'account.deletion.action')}
        isLoading={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {deletion.isIdle && (
        <Button variant="text" label={t('account.deletion.keep')} onPress={goBack} />
      )}
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('account.deletion.confirmTitle')}
          message={t('account.deletion.warning')}
          confirmLabel={t('common.actions.delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
