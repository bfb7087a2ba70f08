// Usage: npm run build:icons
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

import { COLORS } from '@/constants/colors';

import { runCommand } from './runCommand';

const GREEN = COLORS.light.primary;
const YELLOW = '#F5C518';
const WHITE = '#FFFFFF';

// The mark, centred on (0, 0) in a square of side 100: a map pin holding a gas flame that is a clock.
const PIN =
  'M-15-48H15Q41-48 41-22V6Q41 32 16 32L3 46Q0 49-3 46L-16 32Q-41 32-41 6V-22Q-41-48-15-48Z';
const FLAME =
  'M2-39C4-26 23-19 23-1A23 23 0 0 1-23-1C-23-10-19-16-14-21Q-13-17-10-16C-11-26-6-34 2-39Z';
const CLOCK_HANDS = 'M0-10V1L9 7';

function drawMark(pinColor: string, flameColor: string, handColor: string): string {
  return `<path d="${PIN}" fill="${pinColor}"/>
    <path d="${FLAME}" fill="${flameColor}"/>
    <path d="${CLOCK_HANDS}" fill="none" stroke="${handColor}" stroke-width="5.5"
      stroke-linecap="round" stroke-linejoin="round"/>`;
}

const COLOR_MARK = drawMark(WHITE, GREEN, YELLOW);
const SILHOUETTE = `<mask id="mark">${drawMark(WHITE, 'black', WHITE)}</mask>
  <path d="${PIN}" fill="${WHITE}" mask="url(#mark)"/>`;

/** `markRatio` is the mark's share of the side. Android crops an adaptive icon to its middle. */
const ICONS = [
  { name: 'icon', size: 1024, mark: COLOR_MARK, markRatio: 0.7, background: GREEN },
  { name: 'adaptive-icon', size: 1024, mark: COLOR_MARK, markRatio: 0.46 },
  { name: 'monochrome-icon', size: 1024, mark: SILHOUETTE, markRatio: 0.46 },
  { name: 'notification-icon', size: 96, mark: SILHOUETTE, markRatio: 0.94 },
  { name: 'splash-icon', size: 1024, mark: COLOR_MARK, markRatio: 0.8 },
];

runCommand(async () => {
  for (const { name, size, mark, markRatio, background } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="-50 -50 100 100"><g transform="scale(${markRatio})">${mark}</g></svg>`;
    await writeFile(`assets/${name}.png`, new Resvg(svg, { background }).render().asPng());
  }
});
