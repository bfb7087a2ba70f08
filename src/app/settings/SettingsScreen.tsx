import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountActions } from '@/components/ui/account/AccountActions';
import { AccountCard } from '@/components/ui/account/AccountCard';
import { ContributionRows } from '@/components/ui/corrections/ContributionRows';
import { Screen, Section, TabHeader, Text } from '@/components/ui/primitives';
import { ReminderRow } from '@/components/ui/reminders/ReminderRow';
import { AboutSection } from '@/components/ui/settings/AboutSection';
import { AppearancePicker } from '@/components/ui/settings/AppearancePicker';
import { LanguagePicker } from '@/components/ui/settings/LanguagePicker';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isTab header={<TabHeader title={t('common.tabs.settings')} />}>
      <AccountCard />
      <LanguagePicker />
      <AppearancePicker />
      <Section title={t('settings.community')}>
        <ReminderRow />
        <ContributionRows />
      </Section>
      <AboutSection />
      <AccountActions />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
