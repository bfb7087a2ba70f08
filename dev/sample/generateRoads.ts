// The browser preview bundles this module, so neither it nor its imports may use Node's modules.
import type { FeatureCollection } from 'geojson';

import type { Coordinates } from '@domain/geo/coordinates';
import { getTown } from '@scripts/gazetteer/towns';

import { createCurve, createRoad, findNearest, getAdjacentPairs, movePoint } from './geometry';
import type { Road } from './geometry';
import { createRandom } from './random';
import type { Random } from './random';
import { CITIES, CORRIDORS_BY_HIGHWAY, MOTORWAY_INTERCHANGES } from './roadTables';

const SEED = 48;
const RADIAL_COUNT = 12;
/** Every third radial road continues from the inner ring to the centre. */
const CENTRAL_RADIAL_INTERVAL = 3;

interface Link {
  highway: string;
  from: Coordinates;
  to: Coordinates;
}

/** The junctions of each ring road of a city, innermost ring first. */
type Rings = Coordinates[][];

/** A connected highway network of Gujarat, in the form that `osmium export` writes. */
export function generateRoads(): FeatureCollection<Road['geometry'], Road['properties']> {
  const random = createRandom(SEED);
  const ringsByCityName = new Map(CITIES.map((city) => [city.name, createRings(city, random)]));
  const links = [
    ...[...ringsByCityName].flatMap(([name, rings]) => createCityLinks(getTown(name), rings)),
    ...createCorridorLinks(ringsByCityName),
    ...createMotorwayLinks(ringsByCityName),
  ];
  return {
    type: 'FeatureCollection',
    features: links.map(({ highway, from, to }) =>
      createRoad(highway, createCurve(from, to, random)),
    ),
  };
}

function createRings(
  { name, radiusKm, ringCount }: (typeof CITIES)[number],
  random: Random,
): Rings {
  const ringSpacingKm = radiusKm / ringCount;
  return Array.from({ length: ringCount }, (_ring, ringIndex) =>
    Array.from({ length: RADIAL_COUNT }, (_junction, radialIndex) =>
      movePoint(
        getTown(name),
        (ringIndex + random.getNumber(0.7, 1.05)) * ringSpacingKm,
        ((radialIndex + random.getNumber(-0.2, 0.2)) * 360) / RADIAL_COUNT,
      ),
    ),
  );
}

function createCityLinks(center: Coordinates, rings: Rings): Link[] {
  const ringLinks = rings.flatMap((ring, ringIndex) =>
    linkPoints(ringIndex === rings.length - 1 ? 'trunk' : 'secondary', [...ring, ring[0]]),
  );
  const radialLinks = rings[0].flatMap((_, radialIndex) => {
    const junctions = rings.map((ring) => ring[radialIndex]);
    return radialIndex % CENTRAL_RADIAL_INTERVAL === 0
      ? linkPoints('primary', [center, ...junctions])
      : linkPoints('secondary', junctions);
  });
  return [...ringLinks, ...radialLinks];
}

function createCorridorLinks(ringsByCityName: Map<string, Rings>): Link[] {
  return Object.entries(CORRIDORS_BY_HIGHWAY).flatMap(([highway, corridors]) =>
    corridors.flatMap(getAdjacentPairs).map(([fromName, toName]) => ({
      highway,
      from: findEntryPoint(fromName, getTown(toName), ringsByCityName),
      to: findEntryPoint(toName, getTown(fromName), ringsByCityName),
    })),
  );
}

function createMotorwayLinks(ringsByCityName: Map<string, Rings>): Link[] {
  const interchangeLinks = MOTORWAY_INTERCHANGES.map((interchange) => ({
    highway: 'motorway_link',
    from: interchange,
    to: findEntryPoint(interchange.townName, interchange, ringsByCityName),
  }));
  return [...linkPoints('motorway', MOTORWAY_INTERCHANGES), ...interchangeLinks];
}

/** A road from `origin` ends on a city's outer ring, or at the centre of a smaller town. */
function findEntryPoint(
  townName: string,
  origin: Coordinates,
  ringsByCityName: Map<string, Rings>,
): Coordinates {
  const outerRing = ringsByCityName.get(townName)?.at(-1);
  return outerRing ? findNearest(outerRing, origin) : getTown(townName);
}

function linkPoints(highway: string, points: Coordinates[]): Link[] {
  return getAdjacentPairs(points).map(([from, to]) => ({ highway, from, to }));
}
