import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, RowIndicator, Text } from '@/components/ui/primitives';
import { useLanguage } from '@/hooks/useLanguage';
import { useAppStore } from '@/hooks/useRuntime';
import { LANGUAGE_NAMES } from '@/locales/languageNames';
import { LANGUAGES } from '@domain/language';

import { StepLayout, type StepProps } from './StepLayout';

export function LanguageStep({ progress }: StepProps): ReactNode {
  const { t } = useTranslation();
  const selectedLanguage = useLanguage();
  const setLanguage = useAppStore('settings', (state) => state.setLanguage);
  return (
    <StepLayout
      progress={progress}
      illustration="queue"
      title={t('onboarding.language.title')}
      footer={<Button label={t('common.actions.continue')} onPress={progress.goForward} />}
    >
      <Column gap="sm" role="radiogroup" aria-label={t('onboarding.language.message')}>
        {LANGUAGES.map((language) => (
          <Card
            key={language}
            role="radio"
            isSelected={language === selectedLanguage}
            onPress={() => setLanguage(language)}
          >
            <Row justify="space-between">
              <Text variant="heading">{LANGUAGE_NAMES[language]}</Text>
              <RowIndicator isSelected={language === selectedLanguage} />
            </Row>
          </Card>
        ))}
      </Column>
    </StepLayout>
  );
}
