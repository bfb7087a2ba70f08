import { createFakeObservable } from './fakeObservable';

/**
 * A `CarDisplay` whose `list` and `station` hold the options and current rows of its screens. Its
 * `timer` fires only when a test calls `timer.onTick`, independently of JavaScript's timers.
 */
export function createFakeCarDisplay({ isCarConnected = false } = {}) {
  const connection = createFakeObservable(isCarConnected);
  const car = {
    list: null,
    station: null,
    timer: null,
    setConnected(isConnected) {
      Object.assign(car, { list: null, station: null });
      connection.setValue(isConnected);
    },
    subscribeToConnection: connection.subscribe,
    showList: jest.fn((options) => {
      car.station = null;
      return (car.list = createScreen(options));
    }),
    pushStation: jest.fn((options) => (car.station = createScreen(options))),
    startNavigation: jest.fn(async () => undefined),
    startTimer(onTick, intervalMs) {
      car.timer = { onTick, intervalMs };
      return () => (car.timer = null);
    },
  };
  return car;
}

function createScreen(options) {
  const screen = { ...options, updateRows: (rows) => (screen.rows = rows) };
  return screen;
}
