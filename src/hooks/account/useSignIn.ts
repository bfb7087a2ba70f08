import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/useRuntime';
import { useUserId } from '@/hooks/useSession';
import { BackendError } from '@/lib/backend/backendError';
import { createSignInFlow, getSignInFailure, type SignInFailure } from '@/lib/signIn/signInFlow';
import { shareInFlight } from '@/utils/shareInFlight';

import { useCloseOnSuccess } from './useCloseOnSuccess';

interface SignInControl {
  signIn(): void;
  isPending: boolean;
  failure: SignInFailure | null;
}

/** Runs the sign-in, and closes the screen as soon as there is a session. */
export function useSignIn(): SignInControl {
  const { t } = useTranslation();
  const services = useServices();
  const { device, settings } = useStores();
  const [mutationFn] = useState(() => {
    const runFlow = createSignInFlow(services);
    return shareInFlight(async () => {
      // Offline, the browser would only show its own error page.
      if (!device.getState().isOnline) throw new BackendError('unavailable');
      await runFlow(settings.getState().language);
    });
  });
  const { mutate, isPending, error } = useMutation({ mutationFn });
  useCloseOnSuccess(useUserId() !== null, t('account.signIn.success'));
  return { signIn: () => mutate(), isPending, failure: error && getSignInFailure(error) };
}
