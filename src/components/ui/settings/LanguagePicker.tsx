import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, SegmentedControl } from '@/components/ui/primitives';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore } from '@/hooks/useRuntime';
import { LANGUAGE_NAMES } from '@/locales/languageNames';
import { LANGUAGES } from '@domain/language';

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguagePicker(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const setLanguage = useAppStore('settings', (state) => state.setLanguage);
  return (
    <Section title={t('settings.language')}>
      <SegmentedControl
        accessibilityLabel={t('settings.language')}
        options={OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </Section>
  );
}
