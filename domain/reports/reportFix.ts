import { getDistanceM } from '@domain/geo/coordinates';
import type { Coordinates } from '@domain/geo/coordinates';

import { checkReportLocation } from './locationCheck';
import type { LocationRejectionReason } from './locationCheck';
import type { ReportSubmission } from './report';

interface Fix extends Coordinates {
  accuracyM: number | null;
  isMocked: boolean;
}

export type FixFailureReason = LocationRejectionReason | 'location_unavailable' | 'mocked_location';

type FixCheck =
  | { isValid: true; location: Pick<ReportSubmission, 'reportLat' | 'reportLng' | 'accuracyM'> }
  | { isValid: false; reason: FixFailureReason };

/** Rounded to a decimetre, so that floating-point error cannot reject a distance at a limit. */
export function getReportDistanceM(position: Coordinates, station: Coordinates): number {
  return Number(getDistanceM(position, station).toFixed(1));
}

/** The app's check of the fix that a report for `station` would carry. */
export function checkReportFix(fix: Fix | null, station: Coordinates): FixCheck {
  if (!fix) return { isValid: false, reason: 'location_unavailable' };
  const { lat, lng, accuracyM, isMocked } = fix;
  if (isMocked) return { isValid: false, reason: 'mocked_location' };
  if (accuracyM === null) return { isValid: false, reason: 'low_accuracy' };
  const reason = checkReportLocation(getReportDistanceM(fix, station), accuracyM);
  if (reason) return { isValid: false, reason };
  return { isValid: true, location: { reportLat: lat, reportLng: lng, accuracyM } };
}
