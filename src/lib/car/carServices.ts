import { appStateVisibility } from '@/lib/device/appVisibility';
import type { Services } from '@/lib/services';

import type * as AutoPlayServices from './autoPlayServices';
import { findCarBridge } from './carBridge';

/** The services that depend on whether this build contains the car display's native code. */
export function createCarServices(): Pick<Services, 'appVisibility' | 'carDisplay'> {
  const bridge = findCarBridge();
  if (!bridge) return { appVisibility: appStateVisibility, carDisplay: null };

  // The car library throws on load without its native code. With it, it must load synchronously,
  // to register Android Auto's headless task before the entry module returns.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const autoPlay: typeof AutoPlayServices = require('./autoPlayServices');
  return {
    appVisibility: autoPlay.phoneSceneVisibility,
    carDisplay: autoPlay.createAutoPlayDisplay(bridge),
  };
}
