import * as z from 'zod';

import { documentIdSchema } from '@domain/documentId';
import { latitudeSchema, longitudeSchema } from '@domain/geo/coordinates';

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
