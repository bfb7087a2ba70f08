import * as z from 'zod';

import { latitudeSchema, longitudeSchema } from '@domain/geo/coordinates';

/** Ten times the stations in Gujarat. The offline cache is sized for this count. */
export const MAX_STATION_COUNT = 12_000;

export const STATION_STATUSES = ['active', 'unverified', 'closed'] as const;

/** The fields that an import or a moderator sets. */
export const stationFieldsSchema = z.object({
  name: z.string().trim().min(1).max(100),
  nameGu: z.string().trim().max(100).optional(),
  nameHi: z.string().trim().max(100).optional(),
  operator: z.string().trim().max(100).optional(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  addressText: z.string().trim().max(250),
  hours: z.string().trim().max(120).optional(),
  status: z.enum(STATION_STATUSES),
});

export type StationFields = z.infer<typeof stationFieldsSchema>;

export interface Station extends StationFields {
  id: string;
  updatedAt: number;
}
