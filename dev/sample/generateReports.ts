import { getDistanceKm } from '@domain/geo/coordinates';
import type { ReportContent } from '@domain/reports/report';
import { isAlwaysOpen } from '@domain/stations/openingHours';
import type { Station } from '@domain/stations/station';

import { ASHRAM_ROAD_STATION } from './generateStations';
import { createRandom } from './random';
import type { Random } from './random';

const SEED = 60;
const REPORTED_STATION_PROBABILITY = 0.45;
const SCENARIO_PROBABILITY = 0.3;
const USUAL_WAIT_MINUTES = [0, 5, 5, 5, 10, 10, 15, 15, 20, 30, 45];
const MINUTES_PER_VEHICLE = 2.4;

export const SAMPLE_REPORTER_IDS = Array.from(
  { length: 50 },
  (_, index) => `sample-reporter-${index + 1}`,
);

interface ReportTemplate extends Omit<ReportContent, 'vehicleCount'> {
  ageMinutes: number;
}

export interface SampleReport {
  id: string;
  station: Station;
  userId: string;
  ageMinutes: number;
  content: ReportContent;
}

/** The stations nearest to Ashram Road get one scenario each, in this order. */
const SCENARIOS: Record<string, ReportTemplate[]> = {
  ashramRoad: [
    { ageMinutes: 4, waitMinutes: 15, pressure: 'normal' },
    { ageMinutes: 18, waitMinutes: 20, note: 'Only two nozzles working' },
    { ageMinutes: 41, waitMinutes: 5 },
  ],
  short: [{ ageMinutes: 3, waitMinutes: 5, pumpStatus: 'open' }],
  long: [
    { ageMinutes: 6, waitMinutes: 45, note: 'લાઇન મુખ્ય રસ્તા સુધી છે' },
    { ageMinutes: 15, waitMinutes: 45 },
  ],
  noGas: [
    { ageMinutes: 9, waitMinutes: 0, pumpStatus: 'no_gas', note: 'गैस की गाड़ी अभी नहीं आई' },
    { ageMinutes: 22, waitMinutes: 0, pumpStatus: 'no_gas' },
  ],
  medium: [
    { ageMinutes: 7, waitMinutes: 10 },
    { ageMinutes: 21, waitMinutes: 15, note: 'Separate lane for rickshaws' },
  ],
  expired: [{ ageMinutes: 70, waitMinutes: 10 }],
  maximum: [{ ageMinutes: 11, waitMinutes: 60, note: 'One compressor is down' }],
  stale: [{ ageMinutes: 42, waitMinutes: 20 }],
  reportedClosed: [{ ageMinutes: 8, waitMinutes: 0, pumpStatus: 'closed', note: 'Power cut' }],
  lowPressure: [{ ageMinutes: 13, waitMinutes: 30, pressure: 'low', note: 'પ્રેશર ઓછું છે' }],
  noQueue: [{ ageMinutes: 16, waitMinutes: 0 }],
  unreported: [],
};

/**
 * Reports that show every pin state in central Ahmedabad, and a mix of them elsewhere. They stay
 * recent through the night, so only stations that never close get any.
 */
export function generateReports(stations: Station[]): SampleReport[] {
  const random = createRandom(SEED);
  const scenarios = Object.values(SCENARIOS);
  return stations
    .filter(({ status, hours }) => status === 'active' && isAlwaysOpen(hours))
    .sort((a, b) => getDistanceKm(a, ASHRAM_ROAD_STATION) - getDistanceKm(b, ASHRAM_ROAD_STATION))
    .flatMap((station, stationIndex) =>
      (scenarios.at(stationIndex) ?? generateTemplates(random)).map((template) => ({
        station,
        ...template,
      })),
    )
    .map(({ station, ageMinutes, ...content }, index) => ({
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      station,
      userId: SAMPLE_REPORTER_IDS[index % SAMPLE_REPORTER_IDS.length],
      ageMinutes,
      content: { ...content, vehicleCount: Math.round(content.waitMinutes / MINUTES_PER_VEHICLE) },
    }));
}

function generateTemplates(random: Random): ReportTemplate[] {
  if (!random.getBoolean(REPORTED_STATION_PROBABILITY)) return [];
  if (random.getBoolean(SCENARIO_PROBABILITY)) return random.pickItem(Object.values(SCENARIOS));
  return [
    {
      ageMinutes: Math.round(random.getNumber(1, 36)),
      waitMinutes: random.pickItem(USUAL_WAIT_MINUTES),
    },
  ];
}
