import { isDeepStrictEqual } from 'node:util';

import type { Coordinates } from '@domain/geo/coordinates';
import { MAX_STATION_COUNT } from '@domain/stations/station';
import { createPointIndex } from '@domain/geo/pointIndex';

import type { Values } from './columns';
import { hasSameName, MATCH_RADIUS_KM } from './matchStations';
import { hasUnusableId, parseStation } from './parseStation';
import type { ImportedStation } from './parseStation';
import { RecordError } from './stationRecord';
import type { RecordList, StationRecord } from './stationRecord';

/** A forecourt can hold a few stations. More indicate a town centre or a filled-down cell. */
const MAX_STATIONS_PER_POINT = 3;
/** Positions that agree to about 10 m are one point. */
const POINT_DECIMAL_PLACES = 4;
const MAX_LISTED_ITEM_COUNT = 100;
const NEGATIVE_PATTERN = /^(no|n|false|0)$/i;

export interface StationList {
  stations: ImportedStation[];
  /** One line for each column or record that was left out. */
  warnings: string[];
}

interface ParsedRecord extends Coordinates {
  label: string;
  station: ImportedStation;
}

interface Messages {
  errors: string[];
  warnings: string[];
}

/** Throws one error that lists every invalid record, so that a file can be fixed in one pass. */
export function validateRecords({ records, warnings }: RecordList): StationList {
  if (records.length > MAX_STATION_COUNT) {
    throw new Error(`The file has ${records.length} stations; the limit is ${MAX_STATION_COUNT}.`);
  }
  const messages: Messages = { errors: [], warnings: [...warnings, ...getIdWarnings(records)] };
  const parsedRecords = removeRepeatedIds(parseRecords(records, messages), messages);
  const errors = [...messages.errors, ...findSharedPointErrors(parsedRecords)];
  if (errors.length > 0) throw new Error(`${formatList(errors, '\n')}\nNothing was imported.`);

  const stations = removeRepeatedStations(parsedRecords, messages).map(({ station }) => station);
  if (stations.length === 0) throw new Error('The file has no CNG stations.');
  return { stations, warnings: messages.warnings };
}

function parseRecords(records: StationRecord[], { errors, warnings }: Messages): ParsedRecord[] {
  return records.flatMap(({ label, values, error: readError }) => {
    try {
      if (readError) throw new RecordError(readError);
      if (!isCngStation(values)) {
        warnings.push(`${label}: skipped, because it is not a CNG station`);
        return [];
      }
      const station = parseStation(values);
      return [{ label, station, lat: station.lat, lng: station.lng }];
    } catch (error) {
      if (!(error instanceof RecordError)) throw error;
      errors.push(`${label}: ${error.message}`);
      return [];
    }
  });
}

/** A row with only a serial number or a footnote has no values. */
function isCngStation(values: Values): boolean {
  return Object.keys(values).length > 0 && !NEGATIVE_PATTERN.test(values.sellsCng ?? '');
}

function removeRepeatedIds(
  records: ParsedRecord[],
  { errors, warnings }: Messages,
): ParsedRecord[] {
  const firstRecordsById = new Map<string, ParsedRecord>();
  return records.filter((record) => {
    const id = record.station.externalPlaceId;
    if (!id) return true;
    const firstRecord = firstRecordsById.get(id);
    if (!firstRecord) {
      firstRecordsById.set(id, record);
    } else if (isDeepStrictEqual(firstRecord.station, record.station)) {
      warnings.push(formatRepeatWarning(record, firstRecord));
    } else {
      errors.push(`${record.label}: id "${id}" is also in ${firstRecord.label}, with other values`);
    }
    return !firstRecord;
  });
}

/** Removes each record without an id that has the name and position of an earlier one. */
function removeRepeatedStations(records: ParsedRecord[], { warnings }: Messages): ParsedRecord[] {
  const index = createPointIndex(records);
  const keptRecords = new Set<ParsedRecord>();
  for (const record of records) {
    const firstRecord =
      !record.station.externalPlaceId &&
      index
        .findNearest(record, { maxDistanceKm: MATCH_RADIUS_KM })
        .find((other) => keptRecords.has(other) && hasSameName(other.station, record.station));
    if (firstRecord) warnings.push(formatRepeatWarning(record, firstRecord));
    else keptRecords.add(record);
  }
  return [...keptRecords];
}

function findSharedPointErrors(records: ParsedRecord[]): string[] {
  const labelsByPoint: Record<string, string[]> = {};
  for (const { lat, lng, label } of records) {
    const point = `${lat.toFixed(POINT_DECIMAL_PLACES)}, ${lng.toFixed(POINT_DECIMAL_PLACES)}`;
    (labelsByPoint[point] ??= []).push(label);
  }
  return Object.entries(labelsByPoint)
    .filter(([, labels]) => labels.length > MAX_STATIONS_PER_POINT)
    .map(
      ([point, labels]) =>
        `${formatList(labels, ', ')}: ${labels.length} stations share the point ${point}; the limit is ${MAX_STATIONS_PER_POINT}`,
    );
}

function getIdWarnings(records: StationRecord[]): string[] {
  const record = records.find(({ values }) => hasUnusableId(values));
  if (!record) return [];
  return [
    `${record.label}: id "${record.values.osmId}" does not form an OpenStreetMap id such as "node/123"; such stations are matched by position`,
  ];
}

function formatRepeatWarning(record: ParsedRecord, firstRecord: ParsedRecord): string {
  return `${record.label}: skipped, because it repeats ${firstRecord.label}`;
}

function formatList(items: string[], separator: string): string {
  const omittedCount = items.length - MAX_LISTED_ITEM_COUNT;
  const list = items.slice(0, MAX_LISTED_ITEM_COUNT).join(separator);
  return omittedCount > 0 ? `${list}${separator}and ${omittedCount} more` : list;
}
