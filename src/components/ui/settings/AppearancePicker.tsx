import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, SegmentedControl } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';
import { APPEARANCES } from '@/store/settingsStore';

export function AppearancePicker(): ReactNode {
  const { t } = useTranslation();
  const appearance = useAppStore('settings', (state) => state.appearance);
  const setAppearance = useAppStore('settings', (state) => state.setAppearance);
  return (
    <Section title={t('settings.appearance')}>
      <SegmentedControl
        accessibilityLabel={t('settings.appearance')}
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={appearance}
        onChange={setAppearance}
      />
    </Section>
  );
}
