/** The Expo CLI's script, to run with `node`. */
export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Stops the Expo CLI from contacting its servers or downloading DevTools. */
export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
