import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getStationDetailKey } from '@/hooks/station/useStationDetail';
import type { ReportStateRequest } from '@domain/moderation/callables';

import { useModerationAction } from './useModerationAction';
import type { ModerationAction } from './useModerationAction';

/** Hides or restores a report of `stationId`, and reloads that station's estimate. */
export function useReportStateAction(
  stationId: string,
  request: ReportStateRequest,
): ModerationAction {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useModerationAction({
    sendRequest: (backend) => backend.callFunction('setReportState', request),
    successMessage: t(`moderation.report.stateChanged.${request.state}`),
    itemId: request.reportId,
    onDecided: () =>
      void queryClient.invalidateQueries({ queryKey: getStationDetailKey(stationId) }),
  });
}
