import { stationFieldsSchema } from '@domain/stations/station';

export const STATION_TEXT_FIELDS = [
  'name',
  'nameGu',
  'nameHi',
  'operator',
  'addressText',
  'hours',
] as const;

export type StationTextField = (typeof STATION_TEXT_FIELDS)[number];

/** The length that `stationFieldsSchema` allows for `field`. */
export function getMaxLength(field: StationTextField): number | undefined {
  const schema = stationFieldsSchema.shape[field];
  return ('unwrap' in schema ? schema.unwrap() : schema).maxLength ?? undefined;
}
