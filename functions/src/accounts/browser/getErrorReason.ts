import { WebAuthnError } from '@simplewebauthn/browser';
import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';

import { SignInError, type SignInErrorReason } from '@domain/accounts/signInError';

const FIREBASE_REASONS: Partial<Record<string, SignInErrorReason>> = {
  'auth/invalid-phone-number': 'invalid_phone_number',
  'auth/invalid-verification-code': 'wrong_code',
  'auth/invalid-verification-id': 'code_expired',
  'auth/code-expired': 'code_expired',
  'auth/too-many-requests': 'rate_limited',
  'auth/quota-exceeded': 'send_failed',
  'auth/captcha-check-failed': 'send_failed',
  'auth/operation-not-allowed': 'send_failed',
  'auth/network-request-failed': 'network_failed',
};

export function getErrorReason(error: unknown): SignInErrorReason {
  if (error instanceof SignInError) return error.reason;
  if (error instanceof FirebaseError) return FIREBASE_REASONS[error.code] ?? 'unknown';
  if (error instanceof WebAuthnError) return 'passkey_cancelled';
  return error instanceof TimeoutError ? 'network_failed' : 'unknown';
}
