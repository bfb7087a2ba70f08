import { readFile, stat } from 'node:fs/promises';

import { parseCsv } from './parseCsv';
import { parseGeoJson } from './parseGeoJson';
import { validateRecords } from './validateRecords';
import type { StationList } from './validateRecords';

/** About 4 kB for each station at the station limit. */
const MAX_FILE_BYTES = 50_000_000;

export async function readStationFile(filePath: string): Promise<StationList> {
  const { size } = await stat(filePath);
  if (size > MAX_FILE_BYTES) {
    throw new Error(`${filePath} has ${size} bytes; the limit is ${MAX_FILE_BYTES}.`);
  }
  return parseStationFile(decodeUtf8(await readFile(filePath), filePath));
}

export function parseStationFile(text: string): StationList {
  if (text.trim() === '') throw new Error('The file is empty.');
  const isJson = /^\s*(\{|\[\s*\{)/.test(text);
  return validateRecords(isJson ? parseGeoJson(text) : parseCsv(text));
}

function decodeUtf8(bytes: Uint8Array, filePath: string): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new Error(`${filePath} is not UTF-8 text. In a spreadsheet, save it as "CSV UTF-8".`, {
      cause: error,
    });
  }
}
