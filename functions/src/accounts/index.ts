import type { Express } from 'express';
import { HttpsError, onRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';
import * as z from 'zod';

import { authorizationGrantSchema, type AccountCallables } from '@domain/accounts/callables';
import { createPublicCallable, FUNCTION_OPTIONS } from '@functions/core/callable';
import type { CallableFunctions } from '@functions/core/callable';
import type { ServerContext } from '@functions/core/context';

import type { AccountContext, AccountServices } from './accountServices';
import { exchangeAuthorizationCode } from './authorizationCodes';
import { deleteAccount, finishPendingDeletions } from './deleteAccount';

const DELETION_TIMEOUT_SECONDS = 300;

interface AccountFunctions extends CallableFunctions<AccountCallables> {
  signIn: HttpsFunction;
  finishPendingDeletions: ScheduleFunction;
}

export function createAccountFunctions(
  context: ServerContext,
  { secrets, readSettings }: AccountServices,
): AccountFunctions {
  const getContext = (): AccountContext => ({ ...context, settings: readSettings() });
  let signInApp: Express | undefined;
  return {
    signIn: onRequest({ ...FUNCTION_OPTIONS, secrets }, async (request, response) => {
      // Every function loads this module, but only this one needs the WebAuthn and mail libraries.
      const { createSignInApp } = await import('./signInApp');
      signInApp ??= createSignInApp(getContext());
      signInApp(request, response);
    }),
    exchangeAuthorizationCode: createPublicCallable({
      schema: authorizationGrantSchema,
      options: { secrets },
      handle: (grant) => exchangeAuthorizationCode(getContext(), grant),
    }),
    // Not a driver callable: a retry must work after the `users` document is gone.
    deleteAccount: createPublicCallable({
      schema: z.object({}),
      options: { secrets, timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      async handle(_request, userId) {
        if (!userId) throw new HttpsError('unauthenticated', 'The request has no ID token.');
        await deleteAccount(getContext(), userId);
        return {};
      },
    }),
    finishPendingDeletions: onSchedule(
      { ...FUNCTION_OPTIONS, schedule: '15 * * * *', timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      () => finishPendingDeletions(context),
    ),
  };
}
