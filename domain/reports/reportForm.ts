import * as z from 'zod';

import { getWaitLevel, isReportedUnavailable } from '@domain/estimates/estimate';
import type { WaitEstimate } from '@domain/estimates/estimate';

import { MAX_WAIT_MINUTES, reportContentSchema } from './report';
import type { ReportContent } from './report';

const { shape } = reportContentSchema;

/** `null` is a question that the driver has not answered. */
const valuesSchema = z.object({
  waitMinutes: shape.waitMinutes.nullable(),
  vehicleCount: shape.vehicleCount.nullable(),
  pressure: shape.pressure.unwrap().nullable(),
  pumpStatus: shape.pumpStatus.unwrap().nullable(),
  note: shape.note.unwrap(),
});

export type ReportFormValues = z.infer<typeof valuesSchema>;

const EMPTY_VALUES: ReportFormValues = {
  waitMinutes: null,
  vehicleCount: null,
  pressure: null,
  pumpStatus: null,
  note: '',
};

interface ReportFormContext {
  estimate: WaitEstimate | undefined;
  isConfirmation: boolean;
  /** The elapsed minutes of this station's queue timer; 0 without one. */
  timerMinutes: number;
}

export interface ReportFormConfig {
  initialValues: ReportFormValues;
  prefillSource: 'estimate' | 'timer' | null;
  isPumpStatusRequired: boolean;
}

/** The wait that a driver can confirm, or `null` if there is none or the pump may not be serving. */
export function getConfirmableMinutes(estimate: WaitEstimate | undefined): number | null {
  return needsPumpStatus(estimate) ? null : (estimate?.minutes ?? null);
}

export function getReportFormConfig(context: ReportFormContext): ReportFormConfig {
  const { estimate, isConfirmation, timerMinutes } = context;
  const isPumpStatusRequired = needsPumpStatus(estimate);

  if (isConfirmation && estimate && getConfirmableMinutes(estimate) !== null) {
    const { minutes: waitMinutes, vehicles: vehicleCount } = estimate;
    const initialValues = { ...EMPTY_VALUES, waitMinutes, vehicleCount };
    return { initialValues, prefillSource: 'estimate', isPumpStatusRequired };
  }
  if (timerMinutes > 0) {
    const waitMinutes = Math.min(timerMinutes, MAX_WAIT_MINUTES);
    const initialValues = { ...EMPTY_VALUES, waitMinutes };
    return { initialValues, prefillSource: 'timer', isPumpStatusRequired };
  }
  return { initialValues: EMPTY_VALUES, prefillSource: null, isPumpStatusRequired };
}

export function createReportFormSchema(
  isPumpStatusRequired: boolean,
): z.ZodType<ReportContent, ReportFormValues> {
  return valuesSchema
    .refine(({ pumpStatus }) => pumpStatus !== null || !isPumpStatusRequired, {
      path: ['pumpStatus'],
    })
    .refine(hasRequiredWait, { path: ['waitMinutes'] })
    .refine(hasRequiredVehicleCount, { path: ['vehicleCount'] })
    .transform(toReportContent);
}

/** Only a report with a pump status can clear a no-gas state or an unavailability warning. */
function needsPumpStatus(estimate: WaitEstimate | undefined): boolean {
  return getWaitLevel(estimate) === 'no_gas' || isReportedUnavailable(estimate);
}

/** A pump that is not serving has no wait to ask for. */
function hasRequiredWait({ waitMinutes, pumpStatus }: ReportFormValues): boolean {
  return waitMinutes !== null || pumpStatus === 'closed' || pumpStatus === 'no_gas';
}

/** Beside a wait above 0, an untouched stepper is not a count of 0. */
function hasRequiredVehicleCount({ waitMinutes, vehicleCount }: ReportFormValues): boolean {
  return vehicleCount !== null || waitMinutes === null || waitMinutes === 0;
}

function toReportContent(values: ReportFormValues): ReportContent {
  const { waitMinutes, vehicleCount, pressure, pumpStatus, note } = values;
  return {
    waitMinutes: waitMinutes ?? 0,
    vehicleCount: vehicleCount ?? 0,
    ...(pressure && { pressure }),
    ...(pumpStatus && { pumpStatus }),
    ...(note && { note }),
  };
}
