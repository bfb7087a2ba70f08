import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import type { DefaultValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  ErrorBanner,
  Screen,
  ScreenHeader,
} from '@/components/ui/primitives';
import { useCorrectionForm } from '@/hooks/corrections/useCorrectionForm';
import type { CorrectionFields } from '@domain/moderation/correction';

interface CorrectionFormLayoutProps {
  title: string;
  defaultValues: DefaultValues<CorrectionFields>;
  /** The fields, which reach the form through its context. */
  children: ReactNode;
}

export function CorrectionFormLayout({
  title,
  defaultValues,
  children,
}: CorrectionFormLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { form, submitForm, isSending, isSent, error } = useCorrectionForm(defaultValues);
  const hasUnsavedInput = Object.keys(form.formState.dirtyFields).some((field) => field !== 'kind');
  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('corrections.send')} isLoading={isSending} onPress={submitForm} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardGuard hasUnsavedInput={hasUnsavedInput} isSaved={isSent} />
    </Screen>
  );
}
