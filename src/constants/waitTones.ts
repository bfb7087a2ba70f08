import type { WaitLevel } from '@domain/estimates/estimate';

import type { Tone } from './colors';

export const WAIT_TONES: Record<WaitLevel, Tone> = {
  short: 'success',
  medium: 'warning',
  long: 'error',
  unknown: 'neutral',
  no_gas: 'inverse',
};
