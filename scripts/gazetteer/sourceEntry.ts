import type { Coordinates } from '@domain/geo/coordinates';
import type { LocalizedNames } from '@domain/language';

/** A destination as one data source describes it. */
export interface SourceEntry extends LocalizedNames, Coordinates {
  population: number;
  aliases: string[];
}
