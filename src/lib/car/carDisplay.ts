import type { Coordinates } from '@domain/geo/coordinates';

export interface CarRow {
  title: string;
  detail: string;
  /** Makes a list row open that station. */
  stationId?: string;
}

export interface CarListOptions {
  title: string;
  rows: CarRow[];
  onSelectStation(stationId: string): void;
  /** The list is the top screen, as after Back from a station. */
  onAppear(): void;
}

export interface CarStationOptions {
  title: string;
  /** One to four rows. */
  rows: CarRow[];
  directionsLabel: string;
  onDirections(): void;
  /** The screen could not be shown. */
  onError(): void;
}

/** A screen on the car's display. Only its rows can change. */
export interface CarScreen {
  updateRows(rows: CarRow[]): void;
}

/** CarPlay or Android Auto. Disconnecting discards every screen. */
export interface CarDisplay {
  /** Also reports a connection that was made before the call. */
  subscribeToConnection(listener: (isConnected: boolean) => void): void;
  /** Replaces every screen with a list. */
  showList(options: CarListOptions): CarScreen;
  pushStation(options: CarStationOptions): CarScreen;
  /** Hands over to a navigation app on the car's display. Rejects if none accepts. */
  startNavigation(destination: Coordinates): Promise<void>;
  /** Unlike `setInterval`, this runs on a locked iPhone. Returns a function that stops it. */
  startTimer(onTick: () => void, intervalMs: number): () => void;
}
