import Papa from 'papaparse';

import { matchHeaders, readValues } from './columns';
import type { Column, HeaderMatch } from './columns';
import type { RecordList, StationRecord } from './stationRecord';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 50;
/** Excel reads this first line as a setting and does not number it. */
const SEPARATOR_LINE_PATTERN = /^"?sep=."?\n/i;

interface Header {
  delimiter: string;
  rowIndex: number;
  cells: string[];
  matches: HeaderMatch[];
}

export function parseCsv(fileText: string): RecordList {
  const text = fileText.replace(/\r+\n?/g, '\n').replace(SEPARATOR_LINE_PATTERN, '');
  const header = findHeader(text);
  const { data: rows, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  if (errors.length > 0) {
    throw new Error(`${formatRowLabel(errors[0].row ?? 0)}: ${errors[0].message}.`);
  }
  const records = rows.flatMap((cells, rowIndex) =>
    rowIndex > header.rowIndex && isDataRow(cells, header)
      ? [toRecord(cells, rowIndex, header)]
      : [],
  );
  return { records, warnings: getIgnoredColumnWarnings(header) };
}

// Title rows and decimal commas mislead Papa's delimiter guess, so the header decides.
function findHeader(text: string): Header {
  const [header] = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map(
      (cells, rowIndex) => ({ delimiter, rowIndex, cells, matches: matchHeaders(cells) }),
    ),
  )
    .filter(hasCoordinateColumns)
    .sort((a, b) => a.rowIndex - b.rowIndex || b.matches.length - a.matches.length);
  if (!header) {
    throw new Error(
      `No header in the first ${HEADER_SEARCH_ROW_COUNT} rows has the columns "latitude" and "longitude", or "name" and "coordinates".`,
    );
  }
  return header;
}

function hasCoordinateColumns({ matches }: Header): boolean {
  const hasColumn = (column: Column): boolean => matches.some((match) => match.column === column);
  return (hasColumn('lat') && hasColumn('lng')) || (hasColumn('coordinates') && matches.length > 1);
}

function getIgnoredColumnWarnings({ cells, matches }: Header): string[] {
  return cells
    .filter((cell, index) => cell.trim() && !matches.some(({ cellIndex }) => cellIndex === index))
    .map((cell) => `column ${JSON.stringify(cell.trim())}: ignored, because its header is unknown`);
}

/** Blank rows and repeats of the header, which paged exports contain, are not data. */
function isDataRow(cells: string[], header: Header): boolean {
  return hasText(cells) && cells.some((cell, index) => cell !== header.cells[index]);
}

function toRecord(cells: string[], rowIndex: number, header: Header): StationRecord {
  const record = { label: formatRowLabel(rowIndex), values: readValues(cells, header.matches) };
  if (!hasText(cells.slice(header.cells.length))) return record;
  return {
    ...record,
    error: `has ${cells.length} cells but the header has ${header.cells.length}; put quotes around a value that contains ${JSON.stringify(header.delimiter)}`,
  };
}

function hasText(cells: string[]): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

function formatRowLabel(rowIndex: number): string {
  return `row ${rowIndex + 1}`;
}
