import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/ui/illustrations/Illustration';
import { Banner, Column, IconPoint, Screen, ScreenHeader, Text } from '@/components/ui/primitives';
import { PermissionList } from '@/components/ui/reminders/PermissionList';
import { ReminderActions } from '@/components/ui/reminders/ReminderActions';
import { useAppStore } from '@/hooks/useRuntime';
import { getReminderStatus } from '@/store/reminder/reminderStore';

const STATUS_BANNERS = {
  on: { tone: 'success', icon: 'bell-check-outline' },
  unavailable: { tone: 'warning', icon: 'bell-off-outline' },
} as const;

/** Google Play requires the disclosure to be visible before background location is requested. */
export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  const status = useAppStore('reminders', getReminderStatus);
  // Once the driver has agreed, the permissions matter most and must fit on a small screen.
  const hasAgreed = useAppStore('reminders', (state) => state.isEnabled) && status !== 'off';
  return (
    <Screen header={<ScreenHeader title={t('reminders.title')} />} footer={<ReminderActions />}>
      {status === 'off' ? (
        <Column align="center" gap="sm">
          <Illustration name="reminder" height={96} />
          <Text variant="heading" align="center" role="heading">
            {t('reminders.heading')}
          </Text>
        </Column>
      ) : (
        <Banner {...STATUS_BANNERS[status]} message={t(`reminders.status.${status}`)} />
      )}
      {hasAgreed && <PermissionList />}
      <IconPoint icon="map-marker-check-outline" text={t('reminders.disclosure')} />
      {!hasAgreed && <PermissionList />}
      <IconPoint icon="shield-lock-outline" text={t('reminders.privacy')} />
      <IconPoint icon="clock-outline" text={t('reminders.frequency')} />
    </Screen>
  );
}
