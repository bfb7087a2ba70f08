import type { TFunction } from 'i18next';

import { getErrorCode } from '@/lib/backend/backendError';

/** The general message for a failed request. A screen handles its own error codes first. */
export function formatError(t: TFunction, error: unknown): string {
  switch (getErrorCode(error)) {
    case 'unavailable':
      return t('common.errors.offline');
    case 'deadline-exceeded':
      return t('common.errors.timeout');
    case 'unauthenticated':
      return t('common.errors.signInNeeded');
    case 'permission-denied':
      return t('common.errors.notAllowed');
    case 'not-found':
      return t('common.errors.notFound');
    case 'resource-exhausted':
      return t('common.errors.tooManyRequests');
    default:
      return t('common.errors.unknown');
  }
}
