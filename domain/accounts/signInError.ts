export type SignInErrorReason =
  | 'invalid_request'
  | 'invalid_phone_number'
  | 'invalid_email'
  | 'incomplete_code'
  | 'wrong_code'
  | 'code_expired'
  | 'session_expired'
  | 'passkey_rejected'
  | 'passkey_cancelled'
  | 'rate_limited'
  | 'send_failed'
  | 'network_failed'
  | 'unknown';

/** A failed step of the hosted sign-in page. The page has a text for each `reason`. */
export class SignInError extends Error {
  readonly reason: SignInErrorReason;

  constructor(reason: SignInErrorReason) {
    super(`Sign-in failed with reason "${reason}"`);
    this.name = 'SignInError';
    this.reason = reason;
  }
}
