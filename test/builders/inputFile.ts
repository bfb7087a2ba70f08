import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file that is removed when the current test ends, and returns its path. */
export function writeInputFile(content) {
  const directory = mkdtempSync(join(tmpdir(), 'vaaro-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = join(directory, 'input');
  writeFileSync(filePath, content);
  return filePath;
}

export function buildPointFeature(properties, overrides = {}) {
  const geometry = { type: 'Point', coordinates: [72.57, 23.03] };
  return { type: 'Feature', geometry, properties, ...overrides };
}

export function formatGeoJson(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}
