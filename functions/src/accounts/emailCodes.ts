import { randomInt } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { createTransport } from 'nodemailer';

import { VERIFICATION_CODE_LENGTH } from '@domain/accounts/contact';
import { SignInError } from '@domain/accounts/signInError';
import type { Language } from '@domain/language';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import type { AccountContext } from './accountServices';
import { findOrCreateEmailUser } from './authUsers';
import { getAccountCollection, getExpiryTime, getUnexpiredData } from './documents';
import type { EmailCodeDocument } from './documents';
import { computeKeyedHash } from './hashes';
import { PAGE_TEXT } from './page/text';
import { enforceRateLimit } from './rateLimits';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

const SMTP_TIMEOUTS = {
  connectionTimeout: 5 * SECOND_MS,
  greetingTimeout: 5 * SECOND_MS,
  socketTimeout: 10 * SECOND_MS,
};

/** Sends a new code to `email`. Once it is sent, it replaces any earlier code of that address. */
export async function sendEmailCode(
  context: AccountContext,
  { email, language }: { email: string; language: Language },
  callerId: string,
): Promise<void> {
  const { smtp } = context.settings;
  if (!smtp) throw new SignInError('send_failed');
  await enforceRateLimit(context, 'emailsPerCaller', callerId);
  await enforceRateLimit(context, 'emailsPerRecipient', email);
  await enforceRateLimit(context, 'dailyEmailsPerRecipient', email);

  const code = Array.from({ length: VERIFICATION_CODE_LENGTH }, () => randomInt(10)).join('');
  const { mail } = PAGE_TEXT[language];
  await createTransport({ url: smtp.url, ...SMTP_TIMEOUTS })
    .sendMail({
      from: smtp.sender,
      to: email,
      subject: mail.formatSubject(code),
      text: mail.formatBody(code, CODE_LIFETIME_MINUTES),
    })
    .catch((error: NodeJS.ErrnoException) => {
      // The message of an SMTP error can quote the recipient's address.
      logger.error('Failed to send a sign-in code', { errorCode: error.code });
      throw new SignInError('send_failed');
    });
  await getCodeReference(context, email).set({
    codeHash: computeKeyedHash(context, email, code),
    attemptCount: 0,
    expiresAt: getExpiryTime(context, CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/** Redeems the `code` that was sent to `email`, and returns the user id of that address. */
export async function verifyEmailCode(
  context: AccountContext,
  { email, code }: { email: string; code: string },
): Promise<string> {
  const reference = getCodeReference(context, email);
  // A wrong code does not throw inside the transaction, which would roll back its attempt.
  const isCorrect = await context.firestore.runTransaction(async (transaction) => {
    const sentCode = getUnexpiredData(context, await transaction.get(reference));
    if (!sentCode || sentCode.attemptCount >= MAX_ATTEMPT_COUNT) {
      throw new SignInError('code_expired');
    }
    const isMatch = sentCode.codeHash === computeKeyedHash(context, email, code);
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: sentCode.attemptCount + 1 });
    return isMatch;
  });
  if (!isCorrect) throw new SignInError('wrong_code');
  return findOrCreateEmailUser(context.auth, email);
}

function getCodeReference(
  context: AccountContext,
  email: string,
): DocumentReference<EmailCodeDocument> {
  return getAccountCollection(context, 'emailCodes').doc(computeKeyedHash(context, email));
}
