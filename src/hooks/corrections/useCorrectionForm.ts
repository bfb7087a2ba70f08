import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { DefaultValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { useRequireSignIn } from '@/hooks/useRequireSignIn';
import { useServices, useStores } from '@/hooks/useRuntime';
import { BackendError } from '@/lib/backend/backendError';
import { showSuccessToast } from '@/lib/toast';
import { correctionFieldsSchema } from '@domain/moderation/correction';
import type { CorrectionFields } from '@domain/moderation/correction';

import { OWN_CORRECTIONS_KEY } from './useOwnCorrections';

interface CorrectionForm {
  form: UseFormReturn<CorrectionFields>;
  /** Validates the form, has a guest sign in, and sends it. */
  submitForm(): void;
  isSending: boolean;
  isSent: boolean;
  error: unknown;
}

export function useCorrectionForm(defaultValues: DefaultValues<CorrectionFields>): CorrectionForm {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const form = useForm<CorrectionFields>({
    resolver: zodResolver(correctionFieldsSchema),
    defaultValues,
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: useSaveCorrection(),
    onSuccess() {
      showSuccessToast(t('corrections.sent'));
      void queryClient.invalidateQueries({ queryKey: [OWN_CORRECTIONS_KEY] });
    },
  });
  const submitForm = form.handleSubmit((fields) => requireSignIn(() => mutate(fields)));
  return { form, submitForm, isSending: isPending, isSent: isSuccess, error };
}

function useSaveCorrection(): (fields: CorrectionFields) => Promise<void> {
  const { backend } = useServices();
  const { session } = useStores();
  const attempt = useRef<{ id: string; fields: CorrectionFields }>(null);

  return async function saveCorrection(fields) {
    const { userId } = session.getState();
    if (userId === null) throw new BackendError('unauthenticated');
    // A retry keeps its id. Edited fields get a new one, because a stored correction is immutable.
    if (!attempt.current || !shallow(attempt.current.fields, fields)) {
      attempt.current = { id: randomUUID(), fields };
    }
    await backend.corrections.saveDocument(userId, attempt.current.id, fields);
  };
}
