import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useLinks } from '@/hooks/useLinks';
import { useStores } from '@/hooks/useRuntime';
import { showErrorToast } from '@/lib/toast';
import type { Coordinates } from '@domain/geo/coordinates';

interface LocateAction {
  locateUser(): void;
  isLocating: boolean;
}

/** Asks for the location permission if necessary, then passes a new fix to `onLocated`. */
export function useLocateAction(onLocated: (position: Coordinates) => void): LocateAction {
  const { t } = useTranslation();
  const { location } = useStores();
  const { openSystemSettings } = useLinks();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { permission, requestPosition } = location.getState();
      if (permission === 'denied') return openSystemSettings();
      const fix = await requestPosition();
      if (fix) onLocated(fix);
      else showErrorToast(t('corrections.pin.noLocation'));
    },
  });
  return { locateUser: mutate, isLocating: isPending };
}
