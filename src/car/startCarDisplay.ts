import type { Runtime } from '@/store/runtime';

import { startCarSession } from './carSession';

/** Runs one session for each connection to a car, with or without a mounted UI. */
export function startCarDisplay(runtime: Runtime): void {
  const { carDisplay } = runtime.services;
  if (!carDisplay) return;
  let stopSession: (() => void) | null = null;

  const resetSession = (isConnected: boolean): void => {
    stopSession?.();
    stopSession = isConnected ? startCarSession(runtime, carDisplay) : null;
  };

  carDisplay.subscribeToConnection((isConnected) => {
    void runtime.ready.then(() => resetSession(isConnected));
  });
  // A screen's title and buttons cannot change, so another language needs new screens.
  runtime.stores.settings.subscribe(({ language }, previous) => {
    if (language !== previous.language) resetSession(stopSession !== null);
  });
}
