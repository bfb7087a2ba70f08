import * as z from 'zod';

import type { Coordinates } from '@domain/geo/coordinates';
import { languageSchema } from '@domain/language';

import type { PlanRequest, TripPlan } from './plan';

export const MAX_QUERY_LENGTH = 80;

export const destinationSearchSchema = z.object({
  query: z.string().trim().min(1).max(MAX_QUERY_LENGTH),
  language: languageSchema,
});

export type DestinationSearch = z.infer<typeof destinationSearchSchema>;

export interface Destination extends Coordinates {
  name: string;
  /** The nearest larger town, which tells same-named destinations apart. `null` for a main city. */
  nearestTown: { name: string; distanceKm: number } | null;
}

export interface TripCallables {
  planTrip: { request: PlanRequest; response: TripPlan };
  searchDestinations: { request: DestinationSearch; response: { destinations: Destination[] } };
}
