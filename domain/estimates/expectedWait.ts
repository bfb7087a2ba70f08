import { DEFAULT_WAIT_MINUTES } from './estimate';

export const WAIT_SOURCES = ['live', 'typical', 'default'] as const;

export type WaitSource = (typeof WAIT_SOURCES)[number];

export function getExpectedWait(
  liveMinutes: number | null = null,
  typicalMinutes: number | null = null,
): { minutes: number; source: WaitSource } {
  if (liveMinutes !== null) return { minutes: liveMinutes, source: 'live' };
  if (typicalMinutes !== null) return { minutes: typicalMinutes, source: 'typical' };
  return { minutes: DEFAULT_WAIT_MINUTES, source: 'default' };
}
