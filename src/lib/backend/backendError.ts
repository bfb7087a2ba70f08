import type { FunctionsErrorCodeCore } from 'firebase/functions';

/** `unavailable` means no connection to the server, and `deadline-exceeded` a timeout. */
export type BackendErrorCode = FunctionsErrorCodeCore;

export class BackendError extends Error {
  readonly code: BackendErrorCode;

  constructor(code: BackendErrorCode, message: string = code) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
  }
}

export function getErrorCode(error: unknown): BackendErrorCode {
  return error instanceof BackendError ? error.code : 'unknown';
}
