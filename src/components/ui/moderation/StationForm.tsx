import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, DiscardGuard, ErrorBanner, Screen } from '@/components/ui/primitives';
import { useStationForm } from '@/hooks/moderation/useStationForm';
import { getErrorCode } from '@/lib/backend/backendError';
import type { PendingCorrection } from '@domain/moderation/correction';
import { MAX_STATION_COUNT } from '@domain/stations/station';
import type { Station } from '@domain/stations/station';

import { StationFormFields } from './StationFormFields';
import { SuggestedChange } from './SuggestedChange';

interface StationFormProps {
  header: ReactNode;
  station: Station | undefined;
  correction: PendingCorrection | undefined;
}

export function StationForm({ header, station, correction }: StationFormProps): ReactNode {
  const { t } = useTranslation();
  const { form, baseStation, saveAction } = useStationForm(station, correction);
  const { isDirty, errors } = form.formState;
  const footer = (
    <>
      {/* The map cannot take the focus, so its error can be out of view. */}
      {(errors.lat ?? errors.lng) && (
        <Banner tone="error" icon="map-marker-off" message={t('moderation.station.pinMissing')} />
      )}
      <SaveErrorBanner error={saveAction.error} />
      <Button
        label={t(correction ? 'moderation.correction.approve' : 'common.actions.save')}
        isLoading={saveAction.isPending}
        onPress={form.handleSubmit((values) => saveAction.runAction(values))}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      {correction && <SuggestedChange correction={correction} station={baseStation} />}
      <FormProvider {...form}>
        <StationFormFields baseStation={baseStation} />
      </FormProvider>
      <DiscardGuard hasUnsavedInput={isDirty} isSaved={saveAction.isDecided} />
    </Screen>
  );
}

function SaveErrorBanner({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  switch (getErrorCode(error)) {
    case 'aborted':
      return <Banner tone="warning" icon="sync-alert" message={t('moderation.station.conflict')} />;
    case 'out-of-range': {
      const message = t('moderation.station.limitReached', { limit: MAX_STATION_COUNT });
      return <Banner tone="error" icon="alert-circle-outline" message={message} />;
    }
    default:
      return <ErrorBanner error={error} />;
  }
}
