import { promisify } from 'node:util';
import compression from 'compression';
import { HttpsError, onCall } from 'firebase-functions/https';
import type { CallableFunction, CallableOptions, CallableRequest } from 'firebase-functions/https';
import type * as z from 'zod';

import { FUNCTIONS_REGION } from '@domain/callables';

import type { ServerContext } from './context';
import type { UserDocument } from './documents';
import { parseRequest } from './parseRequest';

/** `maxInstances` bounds both the bill and the Firestore reads of the instance caches. */
export const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '256MiB',
  maxInstances: 5,
} as const;

// Second-generation functions send responses uncompressed.
const enableCompression = promisify(compression());

interface Caller {
  userId: string;
  user: UserDocument;
}

export type Callable<Response> = CallableFunction<unknown, Promise<Response>>;

/** Maps a contract from `domain/callables.ts` to the functions that implement it. */
export type CallableFunctions<Contract extends Record<keyof Contract, { response: unknown }>> = {
  [Name in keyof Contract]: Callable<Contract[Name]['response']>;
};

interface CallableDefinition<Request, Identity, Response> {
  schema: z.ZodType<Request>;
  handle: (request: Request, identity: Identity) => Promise<Response>;
  options?: CallableOptions;
}

/** A callable for anyone. `handle` receives the caller's user id, or `null` for a guest. */
export function createPublicCallable<Request, Response>(
  definition: CallableDefinition<Request, string | null, Response>,
): Callable<Response> {
  return createCallable(definition, async (call) => call.auth?.uid ?? null);
}

export function createDriverCallable<Request, Response>(
  context: ServerContext,
  definition: CallableDefinition<Request, Caller, Response>,
): Callable<Response> {
  return createCallable(definition, (call) => authorizeDriver(context, call));
}

export function createModeratorCallable<Request, Response>(
  context: ServerContext,
  definition: CallableDefinition<Request, Caller, Response>,
): Callable<Response> {
  return createCallable(definition, (call) => authorizeModerator(context, call));
}

function createCallable<Request, Identity, Response>(
  { schema, handle, options }: CallableDefinition<Request, Identity, Response>,
  authorize: (call: CallableRequest) => Promise<Identity>,
): Callable<Response> {
  return onCall({ ...FUNCTION_OPTIONS, ...options }, async (call) => {
    if (call.rawRequest?.res) await enableCompression(call.rawRequest, call.rawRequest.res);
    const identity = await authorize(call);
    return handle(parseRequest(schema, call.data), identity);
  });
}

// An ID token outlives deletion and demotion by up to an hour, so the user document is checked too.
async function authorizeDriver(context: ServerContext, call: CallableRequest): Promise<Caller> {
  if (!call.auth) throw new HttpsError('unauthenticated', 'The request has no ID token.');
  const user = (await context.collections.users.doc(call.auth.uid).get()).data();
  if (!user) throw new HttpsError('permission-denied', 'The account does not exist.');
  return { userId: call.auth.uid, user };
}

async function authorizeModerator(context: ServerContext, call: CallableRequest): Promise<Caller> {
  const caller = await authorizeDriver(context, call);
  if (call.auth?.token.role !== 'moderator' || caller.user.role !== 'moderator') {
    throw new HttpsError('permission-denied', 'The account does not have role "moderator".');
  }
  return caller;
}
