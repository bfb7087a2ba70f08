import { HOUR_MS } from '@domain/time';

const COOLDOWN_MS = 2 * HOUR_MS;

type LastFiredAtByStationId = Record<string, number>;

export function isInCooldown(lastFiredAt: number | undefined, now: number): boolean {
  // The absolute value keeps a clock that was set back by days from silencing a station for days.
  return lastFiredAt !== undefined && Math.abs(now - lastFiredAt) < COOLDOWN_MS;
}

/** The entries record where the driver was, so none is kept beyond its cooldown. */
export function removeExpiredCooldowns(
  lastFiredAtByStationId: LastFiredAtByStationId,
  now: number,
): LastFiredAtByStationId {
  return Object.fromEntries(
    Object.entries(lastFiredAtByStationId).filter(([, firedAt]) => isInCooldown(firedAt, now)),
  );
}
