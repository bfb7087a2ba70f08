import { AppState } from 'react-native';

export interface AppVisibility {
  /** Calls `listener` with the current state of the phone's screen and after every change. */
  subscribe(listener: (isForeground: boolean) => void): void;
}

export const appStateVisibility: AppVisibility = {
  subscribe(listener) {
    listener(AppState.currentState === 'active');
    AppState.addEventListener('change', (state) => listener(state === 'active'));
  },
};
