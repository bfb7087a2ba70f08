import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/primitives';
import { useLinks } from '@/hooks/useLinks';
import { useAppStore } from '@/hooks/useRuntime';
import { canPromptAgain } from '@/store/reminder/permissions';
import { getReminderStatus } from '@/store/reminder/reminderStore';

export function ReminderActions(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSystemSettings } = useLinks();
  const reminders = useAppStore('reminders', (state) => state);
  const { isEnabled, isRequestingPermissions, permissions, disableReminders } = reminders;
  const goBack = (): void => navigation.goBack();
  const enableReminders = (): void => void reminders.enableReminders(t('reminders.title'));

  if (!isEnabled || isRequestingPermissions) {
    return (
      <>
        <Button
          icon="bell-ring-outline"
          label={t('reminders.turnOn')}
          isLoading={isRequestingPermissions}
          onPress={enableReminders}
        />
        <Button variant="text" label={t('common.actions.notNow')} onPress={goBack} />
      </>
    );
  }

  function getMainAction(): { label: string; onPress(): void } {
    if (getReminderStatus(reminders) === 'on')
      return { label: t('common.actions.done'), onPress: goBack };
    return canPromptAgain(permissions)
      ? { label: t('common.actions.retry'), onPress: enableReminders }
      : { label: t('common.actions.openSettings'), onPress: openSystemSettings };
  }
  return (
    <>
      <Button {...getMainAction()} />
      <Button variant="text" label={t('reminders.turnOff')} onPress={disableReminders} />
    </>
  );
}
