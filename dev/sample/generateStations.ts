import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import type { Station } from '@domain/stations/station';

import { movePoint } from './geometry';
import { createRandom } from './random';
import type { Random } from './random';
import { createNameGenerator } from './stationNames';
import { generateSites } from './stationSites';
import type { StationSite } from './stationSites';

const SEED = 1100;
const UPDATED_AT = Date.parse('2027-01-01T00:00:00+05:30');
const ASHRAM_ROAD_CLEARANCE_KM = 0.6;
const CLOSED_PROBABILITY = 0.015;
const UNVERIFIED_PROBABILITY = 0.05;

const OPERATORS = ['Sample Gas', 'Neelkamal Gas', 'Saras Fuels', 'Kesar Energy', 'Tarang CNG'];
const ALWAYS_OPEN_PROBABILITY: Record<StationSite['kind'], number> = { urban: 0.7, highway: 0.95 };
const OTHER_HOURS = [
  '06:00-23:00',
  '05:00-24:00',
  'Mo-Su 06:00-22:00',
  'Mo-Sa 06:00-22:00; Su off',
  undefined,
];
const ADDRESS_PREFIXES: Record<StationSite['kind'], string[]> = {
  urban: ['Near the bus stand', 'Opposite the post office', 'Main Road', 'Near the water tank'],
  highway: ['Service Road', 'Near the overbridge', 'Beside the weighbridge'],
};

/** The preview's default location is beside this station. */
export const ASHRAM_ROAD_STATION: Station = {
  id: 'ashram-road',
  name: 'Ashram Road CNG',
  nameGu: 'આશ્રમ રોડ CNG',
  nameHi: 'आश्रम रोड CNG',
  operator: 'Sample Gas',
  lat: 23.03,
  lng: 72.57,
  addressText: 'Near Income Tax Circle, Ahmedabad',
  hours: '24/7',
  status: 'active',
  updatedAt: UPDATED_AT,
};

const SHARED_FORECOURT = {
  ...ASHRAM_ROAD_STATION,
  lat: 23.006,
  lng: 72.597,
  addressText: 'Lake Road, Kankaria, Ahmedabad',
};

const FIXED_STATIONS: Station[] = [
  ASHRAM_ROAD_STATION,
  {
    ...SHARED_FORECOURT,
    id: 'kankaria-car',
    name: 'Kankaria Car CNG',
    nameGu: 'કાંકરિયા કાર CNG',
    nameHi: 'कांकरिया कार CNG',
  },
  {
    ...SHARED_FORECOURT,
    id: 'kankaria-auto',
    name: 'Kankaria Rickshaw CNG',
    nameGu: 'કાંકરિયા રિક્ષા CNG',
    nameHi: 'कांकरिया रिक्शा CNG',
  },
];

/** Invented stations, the same on every call. */
export function generateStations(count = 1100): Station[] {
  if (count < FIXED_STATIONS.length) {
    throw new RangeError(`count must be at least ${FIXED_STATIONS.length}; received ${count}.`);
  }
  const random = createRandom(SEED);
  const generateNames = createNameGenerator();
  const stations = generateSites(count - FIXED_STATIONS.length, random).map((site, index) => ({
    id: `s${index + 1}`,
    ...generateNames(site),
    operator: random.pickItem(OPERATORS),
    ...moveClearOfAshramRoad(site, random),
    addressText: generateAddress(site, random),
    hours: generateHours(site, random),
    status: generateStatus(random),
    updatedAt: UPDATED_AT,
  }));
  return [...FIXED_STATIONS, ...stations];
}

function moveClearOfAshramRoad({ lat, lng }: Coordinates, random: Random): Coordinates {
  return getDistanceKm({ lat, lng }, ASHRAM_ROAD_STATION) < ASHRAM_ROAD_CLEARANCE_KM
    ? movePoint({ lat, lng }, 2 * ASHRAM_ROAD_CLEARANCE_KM, random.getNumber(0, 360))
    : { lat, lng };
}

function generateAddress({ kind, locality }: StationSite, random: Random): string {
  return [random.pickItem(ADDRESS_PREFIXES[kind]), locality.name, locality.cityName]
    .filter(Boolean)
    .join(', ');
}

function generateHours({ kind }: StationSite, random: Random): string | undefined {
  return random.getBoolean(ALWAYS_OPEN_PROBABILITY[kind]) ? '24/7' : random.pickItem(OTHER_HOURS);
}

function generateStatus(random: Random): Station['status'] {
  if (random.getBoolean(CLOSED_PROBABILITY)) return 'closed';
  return random.getBoolean(UNVERIFIED_PROBABILITY) ? 'unverified' : 'active';
}
