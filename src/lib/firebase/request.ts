import { FirebaseError } from 'firebase/app';
import pTimeout, { TimeoutError } from 'p-timeout';

import { BackendError } from '@/lib/backend/backendError';
import type { BackendErrorCode } from '@/lib/backend/backendError';
import { SECOND_MS } from '@domain/time';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** The codes with which Functions, Firestore Lite and Auth report a failed `fetch`. */
const NETWORK_FAILURE_CODES = ['functions/internal', 'unknown', 'auth/network-request-failed'];

/** Awaits a Firebase `request` for at most `timeoutMs`, and converts failures to `BackendError`. */
export async function awaitRequest<Result>(
  request: Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  try {
    return await pTimeout(request, { milliseconds: timeoutMs });
  } catch (error) {
    throw new BackendError(toErrorCode(error), String(error));
  }
}

function toErrorCode(error: unknown): BackendErrorCode {
  if (error instanceof TimeoutError) return 'deadline-exceeded';
  if (!(error instanceof FirebaseError)) return 'unknown';
  if (NETWORK_FAILURE_CODES.includes(error.code)) return 'unavailable';
  if (error.code.startsWith('auth/')) return 'unauthenticated';
  return error.code.replace('functions/', '') as BackendErrorCode;
}
