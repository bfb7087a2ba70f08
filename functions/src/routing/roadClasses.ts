/** The routable values of OpenStreetMap's `highway` tag. The graph stores indices into this table. */
export const ROAD_CLASSES = [
  { highway: 'motorway', speedKmh: 90 },
  { highway: 'trunk', speedKmh: 70 },
  { highway: 'primary', speedKmh: 55 },
  { highway: 'secondary', speedKmh: 42 },
  { highway: 'tertiary', speedKmh: 32 },
  { highway: 'motorway_link', speedKmh: 45 },
  { highway: 'trunk_link', speedKmh: 40 },
  { highway: 'primary_link', speedKmh: 35 },
  { highway: 'secondary_link', speedKmh: 35 },
  { highway: 'tertiary_link', speedKmh: 32 },
  // Not an OpenStreetMap value: a link that was added to a file to close a gap.
  { highway: 'connector', speedKmh: 25 },
] as const;

export const MOTORWAY_CLASS = findRoadClass('motorway');
export const MOTORWAY_LINK_CLASS = findRoadClass('motorway_link');
export const MAX_SPEED_KMH = Math.max(...ROAD_CLASSES.map(({ speedKmh }) => speedKmh));

/** The index of `highway` in `ROAD_CLASSES`, or -1 when it is not routable. */
export function findRoadClass(highway: unknown): number {
  return ROAD_CLASSES.findIndex((roadClass) => roadClass.highway === highway);
}
