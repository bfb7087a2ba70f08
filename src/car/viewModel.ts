// Android Auto closes an app after five screens, and counts an update as a new screen unless the
// row count and every row title stay the same. So whatever changes is in a row's `detail`.
import type { TFunction } from 'i18next';

import type { CarRow } from '@/lib/car/carDisplay';
import type { StationSyncStatus } from '@/store/stationStore';
import { formatAge, formatDistance, joinParts } from '@/utils/format';
import { formatHours } from '@/utils/formatHours';
import { formatOfflineLabel } from '@/utils/formatOfflineLabel';
import { formatTypicalWait, formatWaitSummary } from '@/utils/formatWaitSummary';
import { getDistanceKm } from '@domain/geo/coordinates';
import { getLocalizedName, type Language } from '@domain/language';
import type { WaitSnapshot } from '@domain/nearby/fastestFill';
import { findNearestStations, type NearbyStation } from '@domain/nearby/nearestStations';
import { getOpenState } from '@domain/stations/openingHours';
import type { Station } from '@domain/stations/station';

import type { CarLocation } from './carLocation';

const RANKS = ['first', 'second', 'third', 'fourth', 'fifth'] as const;

/** Everything that the car's screens show. */
export interface CarSnapshot extends CarLocation, WaitSnapshot {
  language: Language;
  stations: readonly Station[];
  stationSyncStatus: StationSyncStatus;
  isOffline: boolean;
  /** The server time of the latest successful poll. */
  updatedAt: number | null;
}

/** There is no distance limit: it would change the row count along a highway. */
export function findListedStations({ stations, position }: CarSnapshot): NearbyStation[] {
  return position ? findNearestStations(stations, position, { maxCount: RANKS.length }) : [];
}

export function buildListRows(t: TFunction, snapshot: CarSnapshot): CarRow[] {
  const stationRows = findListedStations(snapshot).map(({ station, distanceKm }, index) => {
    const title = t(`car.ranks.${RANKS[index]}`);
    if (snapshot.locationStatus !== 'current') return { title, detail: t('car.awaitingLocation') };
    // The name is last, because the car cuts off the end of a long line.
    const detail = joinParts(
      formatStationWait(t, snapshot, station),
      formatDistance(t, distanceKm),
      getLocalizedName(station, snapshot.language),
    );
    return { title, detail, stationId: station.id };
  });
  return [{ title: t('car.status'), detail: formatListStatus(t, snapshot) }, ...stationRows];
}

export function buildStationRows(
  t: TFunction,
  snapshot: CarSnapshot,
  station: Station,
  hasNavigationFailed: boolean,
): CarRow[] {
  const { position, locationStatus, now } = snapshot;
  const { vehicles = null, latestAt = null } = snapshot.estimatesByStationId[station.id] ?? {};
  const wait = joinParts(
    formatStationWait(t, snapshot, station),
    vehicles !== null && t('common.units.vehicles', { count: vehicles }),
    latestAt !== null && formatAge(t, latestAt, now),
  );
  const distance =
    position && locationStatus === 'current'
      ? formatDistance(t, getDistanceKm(position, station))
      : t('car.awaitingLocation');
  const status = hasNavigationFailed ? t('car.navigationFailed') : formatDataStatus(t, snapshot);
  return [
    { title: t('car.wait'), detail: wait },
    { title: t('car.distance'), detail: joinParts(distance, station.addressText) },
    { title: t('car.hours'), detail: formatHours(t, station.hours) ?? t('car.unknownHours') },
    { title: t('car.status'), detail: status },
  ];
}

function formatStationWait(t: TFunction, snapshot: CarSnapshot, station: Station): string {
  const estimate = snapshot.estimatesByStationId[station.id];
  const typicalMinutes = snapshot.typicalMinutesByStationId[station.id];
  if (getOpenState(station.hours, snapshot.now) === 'closed') {
    return joinParts(t('common.station.closedNow'), estimate && formatWaitSummary(t, estimate));
  }
  return estimate ? formatWaitSummary(t, estimate) : formatTypicalWait(t, typicalMinutes);
}

function formatListStatus(t: TFunction, snapshot: CarSnapshot): string {
  if (snapshot.locationStatus !== 'current') return t(`car.location.${snapshot.locationStatus}`);
  if (snapshot.isOffline || findListedStations(snapshot).length > 0)
    return formatDataStatus(t, snapshot);
  return t(`car.noStations.${snapshot.stationSyncStatus}`);
}

function formatDataStatus(t: TFunction, { isOffline, updatedAt, now }: CarSnapshot): string {
  return isOffline ? formatOfflineLabel(t, updatedAt, now) : t('common.wait.disclaimer');
}
