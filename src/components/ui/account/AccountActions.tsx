import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, Section } from '@/components/ui/primitives';
import { useServices } from '@/hooks/useRuntime';
import { useUserId } from '@/hooks/useSession';
import { showInfoToast } from '@/lib/toast';

export function AccountActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useUserId() === null) return null;
  return (
    <Section title={t('account.title')}>
      <SignOutRow />
      <ListRow
        icon="delete-outline"
        tone="error"
        title={t('account.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </Section>
  );
}

function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { account } = useServices().backend;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useMutation({
    mutationFn: () => account.signOut(),
    onSuccess: () => showInfoToast(t('account.signOut.success')),
  });
  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('account.signOut.confirmTitle')}
          message={t('account.signOut.confirmMessage')}
          confirmLabel={t('account.signOut.confirm')}
          isLoading={signOut.isPending}
          error={signOut.error}
          onConfirm={() => signOut.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
