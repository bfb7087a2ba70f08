import { onSchedule } from 'firebase-functions/scheduler';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import * as z from 'zod';

import { boundsRequestSchema, stationRequestSchema } from '@domain/reports/callables';
import type { ReportCallables } from '@domain/reports/callables';
import { reportSubmissionSchema } from '@domain/reports/report';
import {
  createDriverCallable,
  createPublicCallable,
  FUNCTION_OPTIONS,
} from '@functions/core/callable';
import type { CallableFunctions } from '@functions/core/callable';
import type { ServerContext } from '@functions/core/context';
import type { TimestampedStationData } from '@functions/stations/stationData';
import { aggregateTypicalWaits } from '@functions/typicalWaits/aggregateTypicalWaits';
import { getTypicalWaits } from '@functions/typicalWaits/getTypicalWaits';

import { eraseReportCoordinates } from './eraseReportCoordinates';
import { createStationDetailHandler } from './getStationDetail';
import { getWaitEstimates } from './getWaitEstimates';
import { submitReport } from './submitReport';

const SCHEDULE_OPTIONS = {
  ...FUNCTION_OPTIONS,
  memory: '512MiB',
  maxInstances: 1,
  timeoutSeconds: 1800,
  retryCount: 2,
  timeZone: 'Asia/Kolkata',
} as const;

interface ReportFunctions extends CallableFunctions<ReportCallables> {
  aggregateTypicalWaits: ScheduleFunction;
  eraseReportCoordinates: ScheduleFunction;
}

export function createReportFunctions(
  context: ServerContext,
  stationData: TimestampedStationData,
): ReportFunctions {
  return {
    getWaitEstimates: createPublicCallable({
      schema: boundsRequestSchema,
      handle: (request) => getWaitEstimates(context, stationData, request),
    }),
    getTypicalWaits: createPublicCallable({
      schema: z.object({}),
      handle: () => getTypicalWaits(context, stationData),
    }),
    getStationDetail: createPublicCallable({
      schema: stationRequestSchema,
      handle: createStationDetailHandler(context, stationData),
    }),
    submitReport: createDriverCallable(context, {
      schema: reportSubmissionSchema,
      handle: (submission, { userId }) => submitReport(context, submission, userId),
    }),
    aggregateTypicalWaits: onSchedule({ ...SCHEDULE_OPTIONS, schedule: '30 1 * * *' }, () =>
      aggregateTypicalWaits(context),
    ),
    eraseReportCoordinates: onSchedule({ ...SCHEDULE_OPTIONS, schedule: '30 2 * * *' }, () =>
      eraseReportCoordinates(context),
    ),
  };
}
