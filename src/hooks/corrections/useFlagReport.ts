import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useRuntime';
import { showSuccessToast } from '@/lib/toast';
import type { FlagReason } from '@domain/moderation/flag';

const SENT_FLAG_KEY = 'sentFlag';

export function useFlagReport(reportId: string): UseMutationResult<object, Error, FlagReason> {
  const { t } = useTranslation();
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (flagReason) => backend.callFunction('flagReport', { reportId, flagReason }),
    onSuccess() {
      showSuccessToast(t('corrections.flag.sent'));
      queryClient.setQueryData([SENT_FLAG_KEY, reportId], true);
    },
  });
}

/** Kept in memory only; the server ignores a repeated flag. */
export function useHasFlaggedReport(reportId: string): boolean {
  return useQuery({ queryKey: [SENT_FLAG_KEY, reportId], queryFn: skipToken }).isSuccess;
}
