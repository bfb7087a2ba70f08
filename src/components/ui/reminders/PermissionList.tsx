import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Badge, Column, ListRow, Section } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { PERMISSION_NAMES } from '@/store/reminder/permissions';

const PERMISSION_ICONS = {
  notifications: 'bell-outline',
  location: 'crosshairs-gps',
  backgroundLocation: 'map-marker-radius-outline',
} as const;

const STATUS_BADGES = {
  granted: { tone: 'success', icon: 'check' },
  undetermined: { tone: 'neutral' },
  denied: { tone: 'error', icon: 'close' },
} as const;

export function PermissionList(): ReactNode {
  const { t } = useTranslation();
  const permissions = useAppStore('reminders', (state) => state.permissions);
  const option = t(`reminders.backgroundOption.${Platform.OS === 'ios' ? 'ios' : 'android'}`);
  return (
    <Section title={t('reminders.permissionsTitle')}>
      {PERMISSION_NAMES.map((name) => {
        const status = permissions?.[name] ?? 'undetermined';
        return (
          <ListRow
            key={name}
            icon={PERMISSION_ICONS[name]}
            title={t(`reminders.permissions.${name}.title`)}
            description={t(`reminders.permissions.${name}.hint`, { option })}
            trailing={
              <Column>
                <Badge
                  {...STATUS_BADGES[status]}
                  label={t(`reminders.permissionStatus.${status}`)}
                />
              </Column>
            }
          />
        );
      })}
    </Section>
  );
}
