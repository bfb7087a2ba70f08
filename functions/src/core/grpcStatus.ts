import type { GrpcStatus } from 'firebase-admin/firestore';

/** Whether `error` is a Firestore error with one of `statuses`. */
export function hasGrpcStatus(error: unknown, statuses: GrpcStatus[]): boolean {
  return (
    error instanceof Error && 'code' in error && statuses.some((status) => status === error.code)
  );
}
