import { useTranslation } from 'react-i18next';

import type { LabelledAction } from '@/components/ui/primitives/Banner';
import { useLocationAccess } from '@/hooks/useLocationAccess';
import { useAppStore } from '@/hooks/useRuntime';

interface LocationProblem {
  message: string;
  action: LabelledAction;
}

/** Why the driver has no position, and the remedy. `null` with a position or while awaiting one. */
export function useLocationProblem(): LocationProblem | null {
  const { t } = useTranslation();
  const requestLocationAccess = useLocationAccess();
  const permission = useAppStore('location', (state) => state.permission);
  const hasNoFix = useAppStore('location', (state) => state.hasFixFailed && !state.position);

  if (permission === 'denied' || permission === 'undetermined') {
    const actionKey = permission === 'denied' ? 'openSettings' : 'allowLocation';
    return {
      message: t(`map.location.${permission}`),
      action: { label: t(`common.actions.${actionKey}`), onPress: requestLocationAccess },
    };
  }
  if (!hasNoFix) return null;
  return {
    message: t('map.location.noFix'),
    action: { label: t('common.actions.retry'), onPress: requestLocationAccess },
  };
}
