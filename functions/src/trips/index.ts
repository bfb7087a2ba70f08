import type { TripCallables } from '@domain/trips/callables';
import type { CallableFunctions } from '@functions/core/callable';
import type { ServerContext } from '@functions/core/context';
import { createDestinationFunctions } from '@functions/destinations';
import type { StationData } from '@functions/stations/stationData';

import { createPlanTrip } from './planTrip';

export function createTripFunctions(
  context: ServerContext,
  stationData: StationData,
  dataDirectory: string,
): CallableFunctions<TripCallables> {
  return {
    ...createDestinationFunctions(dataDirectory),
    planTrip: createPlanTrip(context, stationData, dataDirectory),
  };
}
