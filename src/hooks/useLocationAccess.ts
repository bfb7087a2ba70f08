import { useLinks } from './useLinks';
import { useStores } from './useRuntime';

/** Returns an action that shows the permission prompt, or the system settings once it is blocked. */
export function useLocationAccess(): () => void {
  const { location } = useStores();
  const { openSystemSettings } = useLinks();
  return function requestLocationAccess() {
    const { permission, requestPermission } = location.getState();
    if (permission === 'denied') openSystemSettings();
    else void requestPermission();
  };
}
