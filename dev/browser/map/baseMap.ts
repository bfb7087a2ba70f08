import * as L from 'leaflet';

import { COLORS } from '@/constants/colors';
import type { ColorScheme } from '@/constants/colors';
import { FONT_FAMILIES } from '@/constants/typography';
import { MAP_COLORS } from '@/lib/map/mapStyle';
import { generateRoads } from '@dev/sample/generateRoads';
import { generateStreets } from '@dev/sample/generateStreets';
import { getLocalizedName } from '@domain/language';
import type { Language } from '@domain/language';
import { TOWNS } from '@scripts/gazetteer/towns';

/** In drawing order. `width` applies at `FULL_WIDTH_ZOOM`. */
const ROAD_CLASSES = [
  { highways: ['residential'], color: 'street', width: 2, minZoom: 11.5 },
  { highways: ['tertiary'], color: 'street', width: 3, minZoom: 10 },
  { highways: ['secondary', 'primary'], color: 'street', width: 4.5, minZoom: 0 },
  { highways: ['trunk', 'motorway', 'motorway_link'], color: 'highway', width: 6, minZoom: 0 },
] as const;
const FULL_WIDTH_ZOOM = 14;
const WIDTH_FACTOR_PER_ZOOM = 1.17;

const LABEL_SIZE = L.point(120, 20);
const MIN_LABEL_SPACING_PX = 90;
const MAX_LABEL_ZOOM = 12.5;

const ROADS = [...generateStreets().features, ...generateRoads().features];
const TOWNS_BY_POPULATION = [...TOWNS].sort(
  (first, second) => second.population - first.population,
);

/** The sample's roads and town names at the current zoom of `map`. No tile server is involved. */
export function createBaseLayer(map: L.Map, colorScheme: ColorScheme, language: Language): L.Layer {
  return L.layerGroup([
    ...createRoadLayers(map.getZoom(), colorScheme),
    ...selectLabelledTowns(map).map((town) =>
      L.marker(town, {
        icon: createLabelIcon(getLocalizedName(town, language), colorScheme, language),
        pane: 'shadowPane',
        interactive: false,
        keyboard: false,
      }),
    ),
  ]);
}

function createRoadLayers(zoom: number, colorScheme: ColorScheme): L.Layer[] {
  return ROAD_CLASSES.filter(({ minZoom }) => zoom >= minZoom).map(({ highways, color, width }) => {
    const lines = ROADS.filter((road) => highways.some((name) => name === road.properties.highway));
    return L.polyline(
      lines.map(({ geometry }) => L.GeoJSON.coordsToLatLngs(geometry.coordinates)),
      {
        color: MAP_COLORS[colorScheme][color],
        weight: width * WIDTH_FACTOR_PER_ZOOM ** (zoom - FULL_WIDTH_ZOOM),
        pane: 'tilePane',
        interactive: false,
      },
    );
  });
}

/** The largest towns whose labels do not overlap. */
function selectLabelledTowns(map: L.Map): typeof TOWNS {
  if (map.getZoom() > MAX_LABEL_ZOOM) return [];
  const labelledTowns: typeof TOWNS = [];
  for (const town of TOWNS_BY_POPULATION) {
    const point = map.project(town);
    const hasRoom = labelledTowns.every(
      (other) => map.project(other).distanceTo(point) > MIN_LABEL_SPACING_PX,
    );
    if (hasRoom) labelledTowns.push(town);
  }
  return labelledTowns;
}

function createLabelIcon(name: string, colorScheme: ColorScheme, language: Language): L.DivIcon {
  const label = document.createElement('div');
  // Generated content keeps town names out of the text that tests and screen readers find.
  label.dataset.name = name;
  label.ariaHidden = 'true';
  label.style.color = COLORS[colorScheme].textMuted;
  label.style.fontFamily = FONT_FAMILIES[language].bold;
  return L.divIcon({ html: label, className: 'town-label', iconSize: LABEL_SIZE });
}
