import * as z from 'zod';

import { stationFieldsSchema } from '@domain/stations/station';
import type { StationDocument } from '@functions/core/documents';

import type { Values } from './columns';
import { parseCoordinates } from './parseCoordinates';
import { RecordError } from './stationRecord';

const DEFAULT_STATION_NAME = 'CNG station';
const OSM_ID_PATTERN = /^(node|way|relation)\/\d+$/;

const importedStationSchema = stationFieldsSchema
  .omit({ status: true })
  .partial({ name: true, addressText: true })
  .extend({ externalPlaceId: z.string().max(300).optional() });

/** Holds only what the file states, so that a blank cell never overwrites a stored value. */
export type ImportedStation = z.infer<typeof importedStationSchema>;

export function parseStation(values: Values): ImportedStation {
  const result = importedStationSchema.safeParse({
    ...values,
    ...parseCoordinates(values),
    addressText: formatAddress(values),
    externalPlaceId: values.externalId ?? parseOsmId(values),
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new RecordError(`${issue.path.join('.')}: ${issue.message}`);
}

/** Adds the defaults of a station that is not stored yet. */
export function toNewStation({
  name,
  ...fields
}: ImportedStation): Omit<StationDocument, 'updatedAt'> {
  return {
    name: name ?? fields.nameGu ?? fields.nameHi ?? fields.operator ?? DEFAULT_STATION_NAME,
    ...fields,
    addressText: fields.addressText ?? '',
    status: 'unverified',
    source: 'places',
  };
}

export function hasUnusableId(values: Values): boolean {
  return values.osmId !== undefined && !values.externalId && !parseOsmId(values);
}

/** Joins the address columns, without a part that repeats an earlier one. */
function formatAddress({ address, street, area, city, district }: Values): string | undefined {
  return [address, street, area, city, district].reduce((text, part) => {
    if (!text || !part) return text ?? part;
    const earlierParts = text.toLowerCase().split(/\s*[,-]\s*/);
    return earlierParts.includes(part.toLowerCase()) ? text : `${text}, ${part}`;
  });
}

/**
 * Returns an id such as `node/123`. Any other id is ignored: two lists that both number their rows
 * from 1 would overwrite each other's stations.
 */
function parseOsmId({ osmType, osmId = '' }: Values): string | undefined {
  return [osmId, `${osmType}/${osmId}`]
    .map((id) => id.toLowerCase().replace(/\.0$/, ''))
    .find((id) => OSM_ID_PATTERN.test(id));
}
