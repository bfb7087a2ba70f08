import { buildStation, offsetNorth } from './station';

export const LINE_ORIGIN = { lat: 23, lng: 72.5 };

/** `count` stations north of `LINE_ORIGIN`: `pump-1` is 1 km away, `pump-2` 2 km, and so on. */
export function buildStationLine(count) {
  return Array.from({ length: count }, (_, index) => {
    const number = index + 1;
    const names = { name: `Pump ${number}`, nameGu: `પંપ ${number}`, nameHi: `पंप ${number}` };
    return buildStation({
      id: `pump-${number}`,
      ...names,
      ...offsetNorth(LINE_ORIGIN, number * 1000),
    });
  });
}
