import { destinationSearchSchema } from '@domain/trips/callables';
import type { TripCallables } from '@domain/trips/callables';
import { createPublicCallable } from '@functions/core/callable';
import type { CallableFunctions } from '@functions/core/callable';

import { createDestinationSearch } from './destinationSearch';
import type { SearchDestinations } from './destinationSearch';
import { readGazetteer } from './gazetteer';

export function createDestinationFunctions(
  dataDirectory: string,
): CallableFunctions<Pick<TripCallables, 'searchDestinations'>> {
  let searchDestinations: SearchDestinations | undefined;
  return {
    searchDestinations: createPublicCallable({
      schema: destinationSearchSchema,
      async handle(search) {
        // A synchronous read, so that concurrent first calls do not each build an index.
        searchDestinations ??= createDestinationSearch(readGazetteer(dataDirectory));
        return { destinations: searchDestinations(search) };
      },
    }),
  };
}
