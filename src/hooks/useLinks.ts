import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '@/lib/logError';
import { showErrorToast } from '@/lib/toast';
import { buildDirectionsUrl } from '@/utils/googleMapsUrl';
import type { Directions } from '@/utils/googleMapsUrl';

import { useServices } from './useRuntime';

interface LinkActions {
  openUrl(url: string): void;
  openDirections(directions: Directions): void;
  openSystemSettings(): void;
  shareText(text: string): void;
}

/** Actions that leave the app. Each shows a toast if the other app cannot be opened. */
export function useLinks(): LinkActions {
  const { t } = useTranslation();
  const { links } = useServices();
  return useMemo(() => {
    function handleFailure(error: unknown): void {
      logError('Opening another app', error);
      showErrorToast(t('common.errors.cannotOpen'));
    }
    const openUrl = (url: string): void => void links.openUrl(url).catch(handleFailure);
    return {
      openUrl,
      openDirections: (directions) => openUrl(buildDirectionsUrl(directions)),
      openSystemSettings: () => void links.openSystemSettings().catch(handleFailure),
      shareText: (text) => void links.shareText(text).catch(handleFailure),
    };
  }, [links, t]);
}
