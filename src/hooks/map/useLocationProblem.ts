import { useTranslation } from 'react-i18next';

import type { LabelledAction } from '@/components/ui/primitives/Banner';
import { useLocationAccessAction } from '@/hooks/useLocationAccessAction';
import { useAppStore } from '@/hooks/useRuntime';

interface LocationProblem {
  message: string;
  action: LabelledAction;
}

/** Why the driver has no position, and the remedy. `null` with a position or while awaiting one. */
export function useLocationProblem(): LocationProblem | null {
  const { t } = useTranslation();
  const action = useLocationAccessAction();
  const permission = useAppStore('location', (state) => state.permission);
  const hasNoFix = useAppStore('location', (state) => state.hasFixFailed && !state.position);

  if (permission === 'denied' || permission === 'undetermined') {
    return { message: t(`map.location.${permission}`), action };
  }
  return hasNoFix ? { message: t('map.location.noFix'), action } : null;
}
