import type { Values } from './columns';

/** One CSV row or GeoJSON feature, before validation. */
export interface StationRecord {
  /** Identifies the record in messages, such as `row 7`. */
  label: string;
  values: Values;
  /** Set when the reader could not split the record into `values`. */
  error?: string;
}

export interface RecordList {
  records: StationRecord[];
  warnings: string[];
}

/** Invalid content of one record. Any other exception is a defect and stops the import. */
export class RecordError extends Error {}
