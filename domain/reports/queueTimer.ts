import * as z from 'zod';

import { HOUR_MS, MINUTE_MS } from '@domain/time';

/** Queues reach far beyond the distance from which a report is accepted. */
export const MAX_QUEUE_DISTANCE_M = 1500;

/** A timer that has run this long was forgotten. */
const MAX_TIMER_DURATION_MS = 2 * HOUR_MS;

/** `startedAt` is on the phone's clock, which a late server response cannot shift. */
export const queueTimerSchema = z.object({ stationId: z.string(), startedAt: z.number() });

export type QueueTimer = z.infer<typeof queueTimerSchema>;

export function getElapsedMinutes({ startedAt }: QueueTimer, deviceTime: number): number {
  return Math.max(0, Math.floor((deviceTime - startedAt) / MINUTE_MS));
}

export function isTimerExpired({ startedAt }: QueueTimer, deviceTime: number): boolean {
  return Math.abs(deviceTime - startedAt) >= MAX_TIMER_DURATION_MS;
}
