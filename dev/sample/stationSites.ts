import { getDistanceKm } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';
import { TOWNS, TOWNS_AND_LANDMARKS } from '@scripts/gazetteer/towns';

import { generateRoads } from './generateRoads';
import {
  findNearest,
  getAdjacentPairs,
  getRoadPoints,
  interpolatePoint,
  movePoint,
} from './geometry';
import { CITY_LOCALITIES } from './localities';
import type { Locality } from './localities';
import type { Random } from './random';

const CITY_SHARE = 0.3;
const TOWN_SHARE = 0.25;
const LOCALITY_RADIUS_KM = 2.2;
const POPULATION_PER_TOWN_SITE = 50_000;
const ROADSIDE_OFFSET_KM = 0.06;
/** Secondary roads get no stations, so that a trip into the Rann can be infeasible. */
const SERVED_HIGHWAYS = ['trunk', 'primary'];

export interface StationSite extends Coordinates {
  kind: 'urban' | 'highway';
  locality: Locality;
}

export function generateSites(count: number, random: Random): StationSite[] {
  const cityCount = Math.floor(count * CITY_SHARE);
  const townCount = Math.floor(count * TOWN_SHARE);
  return [
    ...generateUrbanSites(CITY_LOCALITIES, cityCount, random),
    ...generateUrbanSites(getTownsWeightedByPopulation(), townCount, random),
    ...generateHighwaySites(count - cityCount - townCount, random),
  ];
}

/** The towns that have no localities, each repeated in proportion to its population. */
function getTownsWeightedByPopulation(): Locality[] {
  const cityNames = new Set(CITY_LOCALITIES.map(({ cityName }) => cityName));
  return TOWNS.filter(({ name }) => !cityNames.has(name)).flatMap((town) =>
    Array.from({ length: Math.ceil(town.population / POPULATION_PER_TOWN_SITE) }, () => town),
  );
}

function generateUrbanSites(localities: Locality[], count: number, random: Random): StationSite[] {
  return Array.from({ length: count }, (_, index) => {
    const locality = localities[index % localities.length];
    // The square root spreads the sites evenly over the disc.
    const distanceKm = LOCALITY_RADIUS_KM * Math.sqrt(random.getNumber(0, 1));
    return {
      ...movePoint(locality, distanceKm, random.getNumber(0, 360)),
      kind: 'urban',
      locality,
    };
  });
}

/** Divides the total road length into `count` equal intervals and puts one site in each. */
function generateHighwaySites(count: number, random: Random): StationSite[] {
  const segments = generateRoads()
    .features.filter(({ properties }) => SERVED_HIGHWAYS.includes(properties.highway))
    .flatMap((road) => getAdjacentPairs(getRoadPoints(road)))
    .map(([from, to]) => ({ from, to, lengthKm: getDistanceKm(from, to) }));
  const intervalKm = segments.reduce((sum, { lengthKm }) => sum + lengthKm, 0) / count;

  const sites: StationSite[] = [];
  let segmentStartKm = 0;
  let nextSiteKm = intervalKm / 2;
  for (const { from, to, lengthKm } of segments) {
    while (nextSiteKm < segmentStartKm + lengthKm) {
      const roadPoint = interpolatePoint(from, to, (nextSiteKm - segmentStartKm) / lengthKm);
      const point = movePoint(roadPoint, ROADSIDE_OFFSET_KM, random.getNumber(0, 360));
      const locality = findNearest<Locality>([...CITY_LOCALITIES, ...TOWNS_AND_LANDMARKS], point);
      sites.push({ ...point, kind: 'highway', locality });
      nextSiteKm = (sites.length + random.getNumber(0.2, 0.8)) * intervalKm;
    }
    segmentStartKm += lengthKm;
  }
  return sites;
}
