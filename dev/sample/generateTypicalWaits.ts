import type { TypicalWaits } from '@domain/estimates/typicalWaits';
import type { Station } from '@domain/stations/station';

import { ASHRAM_ROAD_STATION } from './generateStations';
import { createRandom } from './random';
import type { Random } from './random';

const SEED = 24;
const HISTORY_PROBABILITY = 0.6;

/** Hours 0–5 at an average station. */
const NIGHT_MINUTES = [4, 3, 3, 2, 2, 3];
/** Hours 6–23 at an average station. */
const WEEKDAY_MINUTES = [5, 8, 14, 18, 15, 9, 6, 5, 5, 6, 8, 14, 22, 26, 20, 12, 7, 5];
const WEEKEND_MINUTES = [3, 5, 7, 10, 14, 15, 12, 8, 7, 8, 11, 15, 18, 19, 17, 13, 9, 5];

export function generateTypicalWaits(stations: Station[]): Map<string, TypicalWaits> {
  const random = createRandom(SEED);
  return new Map(
    stations
      .filter(({ id }) => id === ASHRAM_ROAD_STATION.id || random.getBoolean(HISTORY_PROBABILITY))
      .map(({ id }) => [id, generateStationWaits(random)]),
  );
}

function generateStationWaits(random: Random): TypicalWaits {
  const demandFactor = random.getNumber(0.5, 1.6);
  const scaleMinutes = (minutes: number): number =>
    Math.round(minutes * demandFactor * random.getNumber(0.85, 1.15));
  return {
    weekday: [...NIGHT_MINUTES, ...WEEKDAY_MINUTES].map(scaleMinutes),
    weekend: [...NIGHT_MINUTES, ...WEEKEND_MINUTES].map(scaleMinutes),
  };
}
