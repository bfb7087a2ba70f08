/** Stands in for react-native-nitro-modules, so that the car library's own JavaScript runs. */
export const NitroModules = { createHybridObject: getHybridObject };

const hybridObjects = {};

/** The native object `name`. Each of its methods is a mock that resolves. */
export function getHybridObject(name) {
  hybridObjects[name] ??= new Proxy(
    {},
    { get: (methods, methodName) => (methods[methodName] ??= jest.fn(async () => undefined)) },
  );
  return hybridObjects[name];
}

export function emitCarEvent(eventName) {
  for (const [name, listener] of getHybridObject('AutoPlay').addListener.mock.calls) {
    if (name === eventName) listener();
  }
}

export function createFakeCarBridge() {
  const listeners = new Set();
  return {
    openNavigationUrl: jest.fn(async () => true),
    startTimer: jest.fn(),
    stopTimer: jest.fn(),
    addListener(_, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitTick: () => listeners.forEach((listener) => listener()),
  };
}
