import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconPoint } from '@/components/ui/primitives';

import { StepLayout, type StepProps } from './StepLayout';

export function SafetyStep({ progress }: StepProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StepLayout
      progress={progress}
      illustration="safety"
      title={t('onboarding.safety.title')}
      footer={<Button label={t('onboarding.safety.accept')} onPress={progress.goForward} />}
    >
      <IconPoint icon="steering-off" text={t('onboarding.safety.useWhenSafe')} />
      <IconPoint icon="cellphone-off" text={t('onboarding.safety.followPumpRules')} />
      <IconPoint icon="timer-sand" text={t('onboarding.safety.estimates')} />
    </StepLayout>
  );
}
