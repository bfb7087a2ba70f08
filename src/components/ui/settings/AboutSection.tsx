import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/components/ui/primitives';

const PAGES = [
  { routeName: 'Help', icon: 'help-circle-outline', titleKey: 'info.help.title' },
  { routeName: 'Safety', icon: 'shield-check-outline', titleKey: 'info.safety.title' },
  { routeName: 'Privacy', icon: 'lock-outline', titleKey: 'info.privacy.title' },
  { routeName: 'Credits', icon: 'database-outline', titleKey: 'info.credits.title' },
] as const;

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.about')}>
      {PAGES.map(({ routeName, icon, titleKey }) => (
        <ListRow
          key={routeName}
          icon={icon}
          tone="neutral"
          title={t(titleKey)}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Section>
  );
}
