import type * as z from 'zod';

import {
  approvalRequestSchema,
  correctionRequestSchema,
  flagRequestSchema,
  pageRequestSchema,
  reportRequestSchema,
  reportStateRequestSchema,
  suspensionRequestSchema,
} from '@domain/moderation/callables';
import type { ModerationCallables, Page, PageRequest } from '@domain/moderation/callables';
import { stationWriteSchema } from '@domain/moderation/stationWrite';
import { createDriverCallable, createModeratorCallable } from '@functions/core/callable';
import type { Callable, CallableFunctions } from '@functions/core/callable';
import type { ServerContext } from '@functions/core/context';

import { approveCorrection, rejectCorrection } from './correctionActions';
import { getModerationCollections } from './documents';
import type { ModerationCollections } from './documents';
import { flagReport } from './flagReport';
import {
  listFlaggedReports,
  listHiddenReports,
  listPendingCorrections,
  listSuspensions,
} from './lists';
import { runModeratorTransaction } from './moderatorTransaction';
import type { ActionContext } from './moderatorTransaction';
import { dismissFlags, setReportState } from './reportActions';
import { saveStation } from './saveStation';
import { reinstateReporter, suspendReporter } from './suspensions';

export function createModerationFunctions(
  context: ServerContext,
): CallableFunctions<ModerationCallables> {
  return {
    flagReport: createDriverCallable(context, {
      schema: flagRequestSchema,
      async handle(request, { userId }) {
        await flagReport(context, request, userId);
        return {};
      },
    }),
    setReportState: createModeratorCallable(context, {
      schema: reportStateRequestSchema,
      async handle(request, { userId }) {
        await setReportState(context, request, userId);
        return {};
      },
    }),
    listFlaggedReports: createListCallable(context, listFlaggedReports),
    listHiddenReports: createListCallable(context, listHiddenReports),
    listPendingCorrections: createListCallable(context, listPendingCorrections),
    listSuspensions: createListCallable(context, listSuspensions),
    dismissFlags: createActionCallable(context, reportRequestSchema, dismissFlags),
    suspendReporter: createActionCallable(context, reportRequestSchema, suspendReporter),
    reinstateReporter: createActionCallable(context, suspensionRequestSchema, reinstateReporter),
    approveCorrection: createActionCallable(context, approvalRequestSchema, approveCorrection),
    rejectCorrection: createActionCallable(context, correctionRequestSchema, rejectCorrection),
    saveStation: createActionCallable(context, stationWriteSchema, saveStation),
  };
}

function createListCallable<Item>(
  context: ServerContext,
  listItems: (collections: ModerationCollections, request: PageRequest) => Promise<Page<Item>>,
): Callable<Page<Item>> {
  return createModeratorCallable(context, {
    schema: pageRequestSchema,
    handle: (request) => listItems(getModerationCollections(context.firestore), request),
  });
}

/** A moderator callable whose whole work is one transaction. */
function createActionCallable<Request>(
  context: ServerContext,
  schema: z.ZodType<Request>,
  applyAction: (context: ActionContext, request: Request) => Promise<void>,
): Callable<object> {
  return createModeratorCallable(context, {
    schema,
    async handle(request, { userId }) {
      await runModeratorTransaction(context, userId, (actionContext) =>
        applyAction(actionContext, request),
      );
      return {};
    },
  });
}
