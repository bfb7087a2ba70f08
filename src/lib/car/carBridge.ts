import { requireOptionalNativeModule } from 'expo';

/** The native module in `modules/car-bridge`. */
export interface CarBridge {
  /** Resolves to whether an app on the car's display accepted `url`. */
  openNavigationUrl(url: string): Promise<boolean>;
  /** Replaces the running timer, if any. */
  startTimer(intervalMs: number): void;
  stopTimer(): void;
  addListener(eventName: 'onTimerTick', listener: () => void): { remove(): void };
}

/** `null` in a build made with `CAR_DISPLAY_ENABLED=false`. */
export function findCarBridge(): CarBridge | null {
  return requireOptionalNativeModule<CarBridge>('CarBridge');
}
