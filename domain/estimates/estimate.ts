import type { Pressure, PumpStatus } from '@domain/reports/report';
import { MINUTE_MS } from '@domain/time';

export const ESTIMATE_WINDOW_MS = 60 * MINUTE_MS;
const FRESH_WINDOW_MS = 30 * MINUTE_MS;

/** The wait assumed for a station with no live estimate and no typical wait. */
export const DEFAULT_WAIT_MINUTES = 15;

type Freshness = 'fresh' | 'stale' | 'none';

/** Selects the colour of a pin or badge: green, amber, red, grey or the no-gas symbol. */
export type WaitLevel = 'short' | 'medium' | 'long' | 'unknown' | 'no_gas';

export interface WaitEstimate {
  stationId: string;
  minutes: number | null;
  vehicles: number | null;
  reportCount: number;
  latestAt: number | null;
  freshness: Freshness;
  noGasReportedAt: number | null;
  latestPumpStatus: PumpStatus | null;
  /** The newest pressure given in the window. Omitted when there is none, to keep polls small. */
  latestPressure?: Pressure;
}

export function createEmptyEstimate(
  stationId: string,
  noGasReportedAt: number | null = null,
): WaitEstimate {
  return {
    stationId,
    minutes: null,
    vehicles: null,
    reportCount: 0,
    latestAt: null,
    freshness: 'none',
    noGasReportedAt,
    latestPumpStatus: null,
  };
}

export function getFreshness(latestAt: number | null, now: number): Freshness {
  if (latestAt === null || now - latestAt >= ESTIMATE_WINDOW_MS) return 'none';
  return now - latestAt < FRESH_WINDOW_MS ? 'fresh' : 'stale';
}

/** Returns `estimate` as it stands at `now`; the same object if its freshness is unchanged. */
export function ageEstimate(estimate: WaitEstimate, now: number): WaitEstimate {
  const freshness = getFreshness(estimate.latestAt, now);
  if (freshness === estimate.freshness) return estimate;
  if (freshness === 'none') {
    return createEmptyEstimate(estimate.stationId, estimate.noGasReportedAt);
  }
  return { ...estimate, freshness };
}

export function classifyWaitMinutes(minutes: number): 'short' | 'medium' | 'long' {
  if (minutes < 10) return 'short';
  return minutes <= 30 ? 'medium' : 'long';
}

export function getWaitLevel(estimate: WaitEstimate | undefined): WaitLevel {
  if (!estimate) return 'unknown';
  if (estimate.noGasReportedAt !== null) return 'no_gas';
  return estimate.minutes === null ? 'unknown' : classifyWaitMinutes(estimate.minutes);
}

export function isReportedUnavailable(estimate: WaitEstimate | undefined): boolean {
  return estimate?.latestPumpStatus === 'closed' || estimate?.latestPumpStatus === 'no_gas';
}
