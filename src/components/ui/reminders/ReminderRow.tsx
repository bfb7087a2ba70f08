import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Switch } from 'react-native';

import { Card, Column, IconTile, Row, Text, Touchable } from '@/components/ui/primitives';
import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useAppStore } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { getReminderStatus } from '@/store/reminder/reminderStore';

/** Switching on always leads through the explanation, which must precede the system's prompts. */
export function ReminderRow(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const status = useAppStore('reminders', getReminderStatus);
  const disableReminders = useAppStore('reminders', (state) => state.disableReminders);
  const isOn = status === 'on';
  const isUnavailable = status === 'unavailable';
  const openExplanation = (): void => requireSignIn(() => navigation.navigate('Reminders'));

  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={isOn ? disableReminders : openExplanation}
    >
      <Card>
        <Row gap="md">
          <IconTile
            icon={isUnavailable ? 'bell-off-outline' : 'bell-ring-outline'}
            tone={isUnavailable ? 'warning' : 'primary'}
          />
          <Column fill>
            <Text variant="subheading">{t('reminders.title')}</Text>
            <Text variant="caption" color={isUnavailable ? 'warningText' : 'textMuted'}>
              {t(`reminders.status.${status}`)}
            </Text>
          </Column>
          {/* The whole row is the control, so the switch only shows the state. */}
          <Column aria-hidden style={styles.indicator}>
            <Switch
              value={isOn}
              trackColor={{ false: colors.border, true: colors.primarySoft }}
              thumbColor={isOn ? colors.primary : colors.inputBorder}
            />
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
