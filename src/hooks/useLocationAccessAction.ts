import { useTranslation } from 'react-i18next';

import type { LabelledAction } from '@/components/ui/primitives/Banner';

import { useLinks } from './useLinks';
import { useAppStore } from './useRuntime';

/** The driver's next step towards a fix: the system's prompts, or its settings once blocked. */
export function useLocationAccessAction(): LabelledAction {
  const { t } = useTranslation();
  const { openSystemSettings } = useLinks();
  const permission = useAppStore('location', (state) => state.permission);
  const requestPermission = useAppStore('location', (state) => state.requestPermission);
  if (permission === 'denied') {
    return { label: t('common.actions.openSettings'), onPress: openSystemSettings };
  }
  return {
    label: t(
      permission === 'undetermined' ? 'common.actions.allowLocation' : 'common.actions.retry',
    ),
    onPress: () => void requestPermission(),
  };
}
