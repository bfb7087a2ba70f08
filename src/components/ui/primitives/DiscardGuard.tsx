import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
  /** Closes the screen without asking. Set it once the input is saved. */
  isSaved?: boolean;
}

/** Asks before the screen closes with unsaved input, whichever button or gesture closes it. */
export function DiscardGuard({ hasUnsavedInput, isSaved = false }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onCancel={() => setBlockedAction(null)}
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
    />
  );
}
