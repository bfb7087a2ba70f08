import * as z from 'zod';

import { documentIdSchema } from '@domain/documentId';
import { latitudeSchema, longitudeSchema } from '@domain/geo/coordinates';
import type { StationFields } from '@domain/stations/station';

export const MAX_CORRECTION_TEXT_LENGTH = 300;

const textSchema = z.string().trim().max(MAX_CORRECTION_TEXT_LENGTH);

export const correctionFieldsSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('wrong_location'),
    stationId: documentIdSchema,
    text: textSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
  }),
  z.object({ kind: z.literal('closed'), stationId: documentIdSchema, text: textSchema }),
  z.object({
    kind: z.literal('new_station'),
    text: textSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
  }),
  z.object({ kind: z.literal('other'), stationId: documentIdSchema, text: textSchema.min(1) }),
]);

/** A driver creates `corrections/{id}` with these fields, `userId`, `state` and `createdAt`. */
export type CorrectionFields = z.infer<typeof correctionFieldsSchema>;
export type CorrectionKind = CorrectionFields['kind'];
export type CorrectionState = 'pending' | 'approved' | 'rejected';

/** A correction as moderators see it: no user id. */
export type PendingCorrection = CorrectionFields & { id: string; createdAt: number };

/** The station values that `correction` proposes. For `other`, the moderator makes the edit. */
export function getSuggestedValues(correction: CorrectionFields): Partial<StationFields> {
  switch (correction.kind) {
    case 'new_station':
      return { name: correction.text, lat: correction.lat, lng: correction.lng };
    case 'wrong_location':
      return { lat: correction.lat, lng: correction.lng };
    case 'closed':
      return { status: 'closed' };
    case 'other':
      return {};
  }
}

export function getCorrectedStationId(correction: CorrectionFields): string | undefined {
  return correction.kind === 'new_station' ? undefined : correction.stationId;
}
