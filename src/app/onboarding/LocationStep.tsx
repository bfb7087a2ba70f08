import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconPoint } from '@/components/ui/primitives';
import { useAppStore } from '@/hooks/useRuntime';

import { StepLayout, type StepProps } from './StepLayout';

export function LocationStep({ progress }: StepProps): ReactNode {
  const { t } = useTranslation();
  const requestPermission = useAppStore('location', (state) => state.requestPermission);
  const footer = (
    <>
      <Button
        icon="crosshairs-gps"
        label={t('common.actions.allowLocation')}
        onPress={() => void requestPermission().finally(progress.goForward)}
      />
      <Button variant="text" label={t('common.actions.notNow')} onPress={progress.goForward} />
    </>
  );
  return (
    <StepLayout
      progress={progress}
      illustration="location"
      title={t('onboarding.location.title')}
      footer={footer}
    >
      <IconPoint icon="map-marker-distance" text={t('onboarding.location.nearby')} />
      <IconPoint icon="map-marker-check" text={t('onboarding.location.reports')} />
      <IconPoint icon="shield-lock-outline" text={t('onboarding.location.noTracking')} />
    </StepLayout>
  );
}
