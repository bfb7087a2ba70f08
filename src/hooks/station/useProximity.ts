import { usePosition } from '@/hooks/usePosition';
import { useAppStore } from '@/hooks/useRuntime';
import type { Coordinates } from '@domain/geo/coordinates';
import { MAX_REPORT_DISTANCE_M } from '@domain/reports/locationCheck';
import { checkReportFix, getReportDistanceM } from '@domain/reports/reportFix';
import type { FixFailureReason } from '@domain/reports/reportFix';

export interface Proximity {
  status: 'permission_needed' | 'locating' | 'at_station' | FixFailureReason;
  /** `null` without a position. */
  distanceM: number | null;
  isInReportRange: boolean;
}

/** Where the driver is relative to `station`, updated while the screen is visible. */
export function useProximity(station: Coordinates): Proximity {
  const position = usePosition();
  const permission = useAppStore('location', (state) => state.permission);
  const hasFixFailed = useAppStore('location', (state) => state.hasFixFailed);

  function getStatus(): Proximity['status'] {
    if (permission === 'denied' || permission === 'undetermined') return 'permission_needed';
    if (hasFixFailed) return 'location_unavailable';
    if (!position) return 'locating';
    const fixCheck = checkReportFix(position, station);
    return fixCheck.isValid ? 'at_station' : fixCheck.reason;
  }

  const distanceM = position && getReportDistanceM(position, station);
  const isInReportRange = distanceM !== null && distanceM <= MAX_REPORT_DISTANCE_M;
  return { status: getStatus(), distanceM, isInReportRange };
}
