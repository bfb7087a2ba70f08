import { getDistanceM } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import type { StationDocument } from '@functions/core/documents';
import { createPointIndex } from '@domain/geo/pointIndex';

import { toNewStation } from './parseStation';
import type { ImportedStation } from './parseStation';

export const MATCH_RADIUS_KM = 0.03;

export interface StoredStation extends Omit<StationDocument, 'updatedAt'> {
  /** The position at the first import. A row still matches it after a moderator's move. */
  importedPosition?: Coordinates;
}

export function hasSameName(a: ImportedStation, b: ImportedStation): boolean {
  return toNewStation(a).name.toLowerCase() === toNewStation(b).name.toLowerCase();
}

/** Pairs imported and stored stations one to one: by external id first, then by position. */
export function matchStations<Stored extends StoredStation>(
  importedStations: ImportedStation[],
  storedStations: Stored[],
): Map<ImportedStation, Stored> {
  const matches = new Map<ImportedStation, Stored>();
  const storedByExternalId = new Map(
    storedStations.map((stored) => [stored.externalPlaceId, stored]),
  );
  for (const imported of importedStations) {
    const stored = imported.externalPlaceId && storedByExternalId.get(imported.externalPlaceId);
    if (stored) matches.set(imported, stored);
  }

  const matchedStored = new Set(matches.values());
  const unmatchedImported = importedStations.filter((imported) => !matches.has(imported));
  for (const { imported, stored } of findNearbyPairs(unmatchedImported, storedStations)) {
    if (matches.has(imported) || matchedStored.has(stored)) continue;
    matches.set(imported, stored);
    matchedStored.add(stored);
  }
  return matches;
}

/** Pairs that can be one station: those with equal names first, then the nearest. */
function findNearbyPairs<Stored extends StoredStation>(
  importedStations: ImportedStation[],
  storedStations: Stored[],
): { imported: ImportedStation; stored: Stored }[] {
  const index = createPointIndex(
    storedStations.flatMap((stored) =>
      [stored, stored.importedPosition ?? stored].map(({ lat, lng }) => ({ lat, lng, stored })),
    ),
  );
  return importedStations
    .flatMap((imported) =>
      index
        .findNearest(imported, { maxDistanceKm: MATCH_RADIUS_KM })
        .filter(({ stored }) => !imported.externalPlaceId || !stored.externalPlaceId)
        .map(({ stored, ...position }) => ({
          imported,
          stored,
          nameRank: hasSameName(imported, stored) ? 0 : 1,
          distanceM: getDistanceM(imported, position),
        })),
    )
    .sort((a, b) => a.nameRank - b.nameRank || a.distanceM - b.distanceM);
}
