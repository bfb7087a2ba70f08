import { COLORS } from '@/constants/colors';
import { DISC_LAYOUT, PIN_LAYOUT } from '@/lib/map/markerImage';
import type { MarkerLayout } from '@/lib/map/markerImage';
import { formatWaitValue } from '@/utils/format';
import { classifyWaitMinutes } from '@domain/estimates/estimate';

// One picture serves both colour schemes: its white outline separates it from either map.
const { text: INK, card: WHITE, primary: GREEN } = COLORS.light;
const GREY = '#6B7672';
const BLUE = '#2E73C8';
const WAIT_COLORS = {
  short: { fill: COLORS.light.successText, text: WHITE },
  medium: { fill: COLORS.dark.warningText, text: INK },
  long: { fill: COLORS.light.danger, text: WHITE },
};

const PIN_SIZE = 38;
const SMALL_PIN_SIZE = 30;
const TAIL_HEIGHT = 7;
const PIN_CENTER_Y = -TAIL_HEIGHT - PIN_SIZE / 2;

/** Half the height of Nunito's digits, in em. */
const DIGIT_CENTER_EM = 0.355;

export function drawWaitPin(minutes: number, hasWarning: boolean): string {
  const { fill, text } = WAIT_COLORS[classifyWaitMinutes(minutes)];
  const label = formatWaitValue(minutes);
  const width = label.length > 2 ? 46 : PIN_SIZE;
  return drawDocument(PIN_LAYOUT, [
    drawPinBody(width, PIN_SIZE, fill),
    drawLabel(label, PIN_CENTER_Y, 18, text),
    hasWarning ? drawWarningBadge() : '',
  ]);
}

export function drawUnknownPin(): string {
  return drawDocument(PIN_LAYOUT, [
    drawPinBody(SMALL_PIN_SIZE, SMALL_PIN_SIZE, GREY),
    drawPump(-TAIL_HEIGHT - SMALL_PIN_SIZE / 2, 0.85),
  ]);
}

export function drawNoGasPin(): string {
  const slash = `M-10 ${PIN_CENTER_Y - 10} l20 20`;
  return drawDocument(PIN_LAYOUT, [
    drawPinBody(PIN_SIZE, PIN_SIZE, INK),
    drawPump(PIN_CENTER_Y, 1.1),
    `<path d="${slash}" stroke="${INK}" stroke-width="5"/>`,
    `<path d="${slash}" stroke="${WHITE}" stroke-width="2" stroke-linecap="round"/>`,
  ]);
}

export function drawCluster(stationCount: number): string {
  const label = stationCount < 10 ? String(stationCount) : `${stationCount}+`;
  return drawDocument(DISC_LAYOUT, [
    drawDisc(16 + 1.5 * label.length, WHITE, COLORS.light.textMuted),
    drawLabel(label, 0, label.length > 1 ? 14 : 16, INK),
  ]);
}

export function drawStop(order: number): string {
  return drawDocument(DISC_LAYOUT, [
    drawDisc(13, GREEN, WHITE),
    drawLabel(String(order), 0, 15, WHITE),
  ]);
}

export function drawEndpoint(): string {
  return drawDocument(DISC_LAYOUT, [drawDisc(7.5, INK, WHITE)]);
}

export function drawUserPosition(): string {
  return drawDocument(DISC_LAYOUT, [
    `<circle r="24" fill="${BLUE}" opacity="0.18"/>`,
    drawDisc(8.5, BLUE, WHITE),
  ]);
}

/** The origin of `elements` is the marker's anchor. */
function drawDocument({ width, height, anchorY }: MarkerLayout, elements: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="1.5" stdDeviation="1.3" flood-opacity="0.28"/>
    </filter>
    <g transform="translate(${width / 2} ${anchorY})">${elements.join('')}</g>
  </svg>`;
}

function drawPinBody(width: number, height: number, fill: string): string {
  const top = -TAIL_HEIGHT - height;
  const outline = `
    <rect x="${-width / 2}" y="${top}" width="${width}" height="${height}" rx="${height / 3}"/>
    <path d="M-7 ${-TAIL_HEIGHT - 1} L0 -1 L7 ${-TAIL_HEIGHT - 1}z"/>`;
  return `
    <g stroke="${WHITE}" stroke-width="4" stroke-linejoin="round" filter="url(#shadow)">${outline}</g>
    <g fill="${fill}">${outline}</g>`;
}

function drawDisc(radius: number, fill: string, stroke: string): string {
  return `<circle r="${radius}" fill="${fill}" stroke="${stroke}" stroke-width="2.5" filter="url(#shadow)"/>`;
}

function drawLabel(label: string, centerY: number, fontSize: number, fill: string): string {
  const baseline = centerY + DIGIT_CENTER_EM * fontSize;
  return `<text y="${baseline}" font-size="${fontSize}" text-anchor="middle" fill="${fill}">${label}</text>`;
}

function drawPump(centerY: number, scale: number): string {
  return `<g transform="translate(0 ${centerY}) scale(${scale})">
    <path d="M-7.5 8.5v-15a2 2 0 0 1 2-2h7a2 2 0 0 1 2 2v15zM-5.5-6.5v5h7v-5z" fill="${WHITE}" fill-rule="evenodd"/>
    <path d="M3.5 1h1.5v4.5a1.5 1.5 0 0 0 3 0v-9l-3-3" fill="none" stroke="${WHITE}" stroke-width="1.4" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

function drawWarningBadge(): string {
  return `<g transform="translate(18 -44)">
    <circle r="8.5" fill="${INK}" stroke="${WHITE}" stroke-width="1.5"/>
    ${drawLabel('!', 0, 14, WHITE)}
  </g>`;
}
