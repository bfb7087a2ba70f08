import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useStores } from '@/hooks/useRuntime';
import { playResultHaptic } from '@/lib/haptics';
import { showInfoToast, showSuccessToast } from '@/lib/toast';
import { submitReport } from '@/store/report/submitReport';
import type { Stores } from '@/store/runtime';
import { getElapsedMinutes } from '@domain/reports/queueTimer';
import type { ReportContent } from '@domain/reports/report';
import { createReportFormSchema, getReportFormConfig } from '@domain/reports/reportForm';
import type { ReportFormConfig, ReportFormValues } from '@domain/reports/reportForm';
import type { ReportFailure } from '@domain/reports/reportResult';
import type { Station } from '@domain/stations/station';

export type ReportFormControl = Control<ReportFormValues, unknown, ReportContent>;

export interface ReportForm {
  config: ReportFormConfig;
  control: ReportFormControl;
  hasFieldErrors: boolean;
  isSubmitting: boolean;
  /** The report was accepted or queued. */
  isSaved: boolean;
  failure: ReportFailure | null;
  submitForm(): void;
}

export function useReportForm(station: Station, isConfirmation: boolean): ReportForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const requireSignIn = useRequireSignIn();
  // Read once, so that a new estimate cannot change the form while the driver fills it in.
  const [config] = useState(() => readFormConfig(stores, station.id, isConfirmation));
  const [failure, setFailure] = useState<ReportFailure | null>(null);
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    defaultValues: config.initialValues,
    resolver: zodResolver(createReportFormSchema(config.isPumpStatusRequired)),
  });

  async function submitContent(content: ReportContent): Promise<void> {
    setFailure(null);
    const result = await submitReport(stores, station, content);
    // Once the sheet has closed, a banner shows the result instead.
    if (!navigation.isFocused()) return;
    if (result) stores.reportQueue.getState().dismissResult(result.reportId);
    if (result?.failure) {
      playResultHaptic('error');
      setFailure(result.failure);
      return;
    }
    if (result) showSuccessToast(t('report.sheet.sent'));
    else showInfoToast(t('report.sheet.queued'));
    setIsSaved(true);
  }

  const validateAndSubmit = handleSubmit(submitContent, () => playResultHaptic('error'));
  return {
    config,
    control,
    hasFieldErrors: Object.keys(formState.errors).length > 0,
    isSubmitting: formState.isSubmitting,
    isSaved,
    failure,
    submitForm: () => requireSignIn(() => void validateAndSubmit()),
  };
}

function readFormConfig(
  { estimates, queueTimer }: Stores,
  stationId: string,
  isConfirmation: boolean,
): ReportFormConfig {
  const { timer } = queueTimer.getState();
  return getReportFormConfig({
    estimate: estimates.getState().estimatesByStationId[stationId],
    isConfirmation,
    timerMinutes: timer?.stationId === stationId ? getElapsedMinutes(timer, Date.now()) : 0,
  });
}
