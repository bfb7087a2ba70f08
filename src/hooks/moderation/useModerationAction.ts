import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices, useStores } from '@/hooks/useRuntime';
import type { Backend } from '@/lib/backend/backend';
import { getErrorCode } from '@/lib/backend/backendError';
import type { BackendErrorCode } from '@/lib/backend/backendError';
import { showErrorToast, showInfoToast, showSuccessToast } from '@/lib/toast';

import { refreshModerationLists } from './useModerationList';

interface ActionOptions<Input> {
  sendRequest: (backend: Backend, input: Input) => Promise<unknown>;
  successMessage: string;
  /** Refusals that a retry cannot change. Each ends the action with its message. */
  refusalMessages?: Partial<Record<BackendErrorCode, string>>;
  /** The list item that the action decides. */
  itemId?: string;
  onDecided?: () => void;
}

export interface ModerationAction<Input = void> {
  runAction(input: Input): void;
  isPending: boolean;
  /** The action succeeded, or another moderator had already decided the item. */
  isDecided: boolean;
  error: unknown;
}

export function useModerationAction<Input = void>({
  sendRequest,
  successMessage,
  refusalMessages,
  itemId,
  onDecided,
}: ActionOptions<Input>): ModerationAction<Input> {
  const { t } = useTranslation();
  const { backend } = useServices();
  const { session } = useStores();
  const queryClient = useQueryClient();
  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn(input: Input) {
      try {
        await sendRequest(backend, input);
        showSuccessToast(successMessage);
      } catch (requestError) {
        const messages = { 'already-exists': t('moderation.alreadyDecided'), ...refusalMessages };
        const message = messages[getErrorCode(requestError)];
        if (!message) throw requestError;
        showInfoToast(message);
      }
    },
    onSuccess() {
      refreshModerationLists(queryClient, itemId);
      onDecided?.();
    },
    onError(requestError) {
      if (getErrorCode(requestError) !== 'permission-denied') return;
      // The new profile of a demoted moderator closes these screens, so the message is a toast.
      showErrorToast(t('common.errors.notAllowed'));
      void session.getState().refreshProfile();
    },
  });
  return { runAction: mutate, isPending, isDecided: isSuccess, error };
}
