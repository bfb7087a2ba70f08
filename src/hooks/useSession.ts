import { useAppStore } from './useRuntime';

/** `null` for a guest. */
export function useUserId(): string | null {
  return useAppStore('session', (state) => state.userId);
}

/** Selects what the app shows. The server checks the role again on every call. */
export function useIsModerator(): boolean {
  return useAppStore('session', (state) => state.profile?.role === 'moderator');
}
