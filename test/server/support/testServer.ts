import { getEmulatorDataDirectory } from '@dev/emulators/startEmulators';
import { createDevAccountServices } from '@dev/functions/devAccountServices';
import { createFunctions } from '@functions/createFunctions';

import { auth, firestore } from './database';

/**
 * One function instance in this process, on the emulators' Auth and Firestore, with a clock that a
 * test can advance. `caller` is a result of `insertUser`; omit it for a guest.
 */
export function createTestServer(serviceOverrides = {}) {
  let clockOffsetMs = 0;
  const getCurrentTime = () => Date.now() + clockOffsetMs;
  const functions = createFunctions({
    auth,
    firestore,
    getCurrentTime,
    dataDirectory: getEmulatorDataDirectory(),
    accounts: createDevAccountServices(),
    ...serviceOverrides,
  });
  return {
    functions,
    getCurrentTime,
    advanceClock(durationMs) {
      clockOffsetMs += durationMs;
    },
    callFunction: (name, data, caller) => functions[name].run({ data, auth: caller }),
  };
}
