import type { CarDisplay, CarScreen } from '@/lib/car/carDisplay';
import { logError } from '@/lib/logError';
import type { Runtime } from '@/store/runtime';
import { getLocalizedName } from '@domain/language';
import type { Station } from '@domain/stations/station';
import { MINUTE_MS } from '@domain/time';

import { startCarData } from './carData';
import { buildListRows, buildStationRows } from './viewModel';

const REFRESH_INTERVAL_MS = MINUTE_MS;

interface Selection {
  station: Station;
  screen: CarScreen;
  hasNavigationFailed: boolean;
}

/** Shows the station list and keeps it current. Returns a function that ends the session. */
export function startCarSession(runtime: Runtime, display: CarDisplay): () => void {
  const { settings, stations } = runtime.stores;
  const { language } = settings.getState();
  const t = runtime.i18n.getFixedT(language);
  const data = startCarData(runtime, updateScreens);
  let selection: Selection | null = null;

  const list = display.showList({
    title: t('car.title'),
    rows: buildListRows(t, data.getSnapshot()),
    onSelectStation: openStation,
    onAppear: clearSelection,
  });

  function clearSelection(): void {
    selection = null;
  }

  function updateScreens(): void {
    const snapshot = data.getSnapshot();
    list.updateRows(buildListRows(t, snapshot));
    if (!selection) return;
    const { screen, station, hasNavigationFailed } = selection;
    screen.updateRows(buildStationRows(t, snapshot, station, hasNavigationFailed));
  }

  function openStation(stationId: string): void {
    const station = stations.getState().stationsById.get(stationId);
    if (!station || selection) return;
    const screen = display.pushStation({
      title: getLocalizedName(station, language),
      rows: buildStationRows(t, data.getSnapshot(), station, false),
      directionsLabel: t('common.actions.directions'),
      onDirections: () => void (selection && openDirections(selection)),
      onError: clearSelection,
    });
    selection = { station, screen, hasNavigationFailed: false };
  }

  async function openDirections(destination: Selection): Promise<void> {
    try {
      await display.startNavigation(destination.station);
      destination.hasNavigationFailed = false;
    } catch (error) {
      logError('Starting navigation on the car display', error);
      destination.hasNavigationFailed = true;
    }
    if (selection) updateScreens();
  }

  const stopTimer = display.startTimer(data.refresh, REFRESH_INTERVAL_MS);
  data.refresh();
  return () => {
    stopTimer();
    data.stop();
    clearSelection();
  };
}
