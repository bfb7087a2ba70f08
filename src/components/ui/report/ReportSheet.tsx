import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, DiscardGuard, Sheet } from '@/components/ui/primitives';
import { useReportForm, type ReportForm } from '@/hooks/report/useReportForm';
import { useProximity } from '@/hooks/station/useProximity';
import { useAppStore } from '@/hooks/useRuntime';
import { useUserId } from '@/hooks/useSession';
import { useStationName } from '@/hooks/useStationName';
import { formatWait } from '@/utils/format';
import { formatReportFailure } from '@/utils/formatReportFailure';
import type { ReportFormConfig } from '@domain/reports/reportForm';
import type { Station } from '@domain/stations/station';

import { PumpStatusField } from './ChoiceFields';
import { LocationStrip } from './LocationStrip';
import { OptionalDetails } from './OptionalDetails';
import { VehicleCountField } from './VehicleCountField';
import { WaitField } from './WaitField';

interface ReportSheetProps {
  station: Station;
  isConfirmation: boolean;
}

export function ReportSheet({ station, isConfirmation }: ReportSheetProps): ReactNode {
  const { t } = useTranslation();
  const stationName = useStationName(station.id);
  const proximity = useProximity(station);
  const form = useReportForm(station, isConfirmation);
  const { config, control } = form;
  const hasNote = useWatch({ control, name: 'note', compute: (note) => note.trim() !== '' });
  const hasUnsavedNote = hasNote && !form.isSubmitting;
  return (
    <Sheet
      title={formatTitle(t, config)}
      subtitle={stationName}
      canSwipeToClose={!hasUnsavedNote}
      footer={<SubmitControls form={form} />}
    >
      <LocationStrip proximity={proximity} />
      {config.isPumpStatusRequired && <PumpStatusField control={control} />}
      <WaitField control={control} config={config} />
      <VehicleCountField control={control} />
      <OptionalDetails control={control} includesPumpStatus={!config.isPumpStatusRequired} />
      <DiscardGuard hasUnsavedInput={hasUnsavedNote} isSaved={form.isSaved} />
    </Sheet>
  );
}

/** Problems appear beside the button, because the field concerned can be scrolled out of view. */
function SubmitControls({ form }: { form: ReportForm }): ReactNode {
  const { t } = useTranslation();
  const isGuest = useUserId() === null;
  const failureMessage = useAppStore(
    'clock',
    ({ now }) => form.failure && formatReportFailure(t, form.failure, now),
  );
  const message = form.hasFieldErrors ? t('report.sheet.incomplete') : failureMessage;
  return (
    <>
      {message !== null && <Banner tone="error" icon="alert-circle-outline" message={message} />}
      <Button
        label={t(isGuest ? 'report.sheet.signInAndSend' : 'report.sheet.send')}
        isLoading={form.isSubmitting || form.isSaved}
        onPress={form.submitForm}
      />
    </>
  );
}

function formatTitle(t: TFunction, config: ReportFormConfig): string {
  const { waitMinutes } = config.initialValues;
  if (config.isPumpStatusRequired) return t('report.sheet.statusTitle');
  if (config.prefillSource !== 'estimate' || waitMinutes === null) return t('report.sheet.title');
  return t('report.sheet.confirmTitle', { wait: formatWait(t, waitMinutes) });
}
