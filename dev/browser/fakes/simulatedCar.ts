import { createStore, type StoreApi } from 'zustand';

import type { CarDisplay, CarListOptions, CarStationOptions } from '@/lib/car/carDisplay';
import type { LinkOpener } from '@/lib/device/linkOpener';
import { buildDirectionsUrl } from '@/utils/googleMapsUrl';

interface SimulatedCarState {
  isConnected: boolean;
  list: CarListOptions | null;
  station: CarStationOptions | null;
}

export interface SimulatedCar extends CarDisplay {
  store: StoreApi<SimulatedCarState>;
  setConnected(isConnected: boolean): void;
  closeStation(): void;
  /** Runs the next refresh now, so that a change in the controls shows without a minute's delay. */
  fireTimer(): void;
}

export function createSimulatedCar(links: LinkOpener): SimulatedCar {
  const store = createStore<SimulatedCarState>(() => ({
    isConnected: false,
    list: null,
    station: null,
  }));
  let tickListener: (() => void) | null = null;

  return {
    store,
    setConnected: (isConnected) => store.setState({ isConnected }),
    closeStation() {
      store.getState().list?.onAppear();
      store.setState({ station: null });
    },
    fireTimer: () => tickListener?.(),

    subscribeToConnection(listener) {
      store.subscribe(({ isConnected }, previous) => {
        if (isConnected !== previous.isConnected) listener(isConnected);
      });
    },
    showList(list) {
      store.setState({ list, station: null });
      return { updateRows: (rows) => store.setState({ list: { ...list, rows } }) };
    },
    pushStation(station) {
      store.setState({ station });
      return { updateRows: (rows) => store.setState({ station: { ...station, rows } }) };
    },
    startNavigation: (destination) => links.openUrl(buildDirectionsUrl({ destination })),
    startTimer(onTick, intervalMs) {
      const timer = setInterval(onTick, intervalMs);
      tickListener = onTick;
      return () => {
        clearInterval(timer);
        tickListener = null;
      };
    },
  };
}
