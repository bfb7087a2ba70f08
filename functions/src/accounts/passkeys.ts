import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import type {
  AuthenticationResponseJSON,
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
  RegistrationResponseJSON,
} from '@simplewebauthn/server';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { maskContact } from '@domain/accounts/contact';
import { SignInError } from '@domain/accounts/signInError';
import { MINUTE_MS } from '@domain/time';

import type { AccountContext } from './accountServices';
import { getAccountCollection, getExpiryTime, type PasskeyDocument } from './documents';
import { computeHash } from './hashes';
import { issueToken, redeemToken } from './tokens';

const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_PASSKEY_COUNT = 10;

interface Expectations {
  expectedOrigin: string;
  expectedRPID: string;
  expectedChallenge: (challenge: string) => Promise<boolean>;
}

export async function createRegistrationOptions(
  context: AccountContext,
  userId: string,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const [user, passkeys, challenge] = await Promise.all([
    context.auth.getUser(userId),
    listPasskeys(context, userId),
    issueChallenge(context),
  ]);
  return generateRegistrationOptions({
    rpName: 'Vaaro',
    rpID: getRelyingPartyId(context),
    userID: new TextEncoder().encode(userId),
    userName: maskContact(user),
    challenge,
    excludeCredentials: passkeys.map((passkey) => ({ id: passkey.data().credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    preferredAuthenticatorType: 'localDevice',
  });
}

/** Stores the passkey in `response` for `userId`. Past the limit, it replaces the oldest one. */
export async function registerPasskey(
  context: AccountContext,
  userId: string,
  response: RegistrationResponseJSON,
): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    response,
    ...getExpectations(context),
  }).catch(rejectPasskey);
  if (!registrationInfo) rejectPasskey();

  const { id: credentialId, publicKey, counter } = registrationInfo.credential;
  const passkeys = await listPasskeys(context, userId);
  const batch = context.firestore.batch();
  const reference = getAccountCollection(context, 'passkeys').doc(computeHash(credentialId));
  batch.create(reference, { userId, credentialId, publicKey, counter });
  passkeys.slice(MAX_PASSKEY_COUNT - 1).forEach((passkey) => batch.delete(passkey.ref));
  await batch.commit();
}

export async function createAuthenticationOptions(
  context: AccountContext,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  return generateAuthenticationOptions({
    rpID: getRelyingPartyId(context),
    challenge: await issueChallenge(context),
    userVerification: 'required',
  });
}

/** Returns the user id of the passkey that signed `response`. */
export async function verifyPasskey(
  context: AccountContext,
  response: AuthenticationResponseJSON,
): Promise<string> {
  const reference = getAccountCollection(context, 'passkeys').doc(computeHash(response.id));
  const passkey = (await reference.get()).data();
  if (!passkey) rejectPasskey();

  const { credentialId, publicKey, counter, userId } = passkey;
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response,
    credential: { id: credentialId, publicKey: new Uint8Array(publicKey), counter },
    ...getExpectations(context),
  }).catch(rejectPasskey);
  if (!verified) rejectPasskey();
  await reference.update({ counter: authenticationInfo.newCounter });
  return userId;
}

/** The passkeys of `userId`, newest first. */
async function listPasskeys(
  context: AccountContext,
  userId: string,
): Promise<QueryDocumentSnapshot<PasskeyDocument>[]> {
  const ownPasskeys = getAccountCollection(context, 'passkeys').where('userId', '==', userId);
  const { docs } = await ownPasskeys.get();
  return docs.toSorted(
    (first, second) => second.createTime.toMillis() - first.createTime.toMillis(),
  );
}

async function issueChallenge(context: AccountContext): Promise<Uint8Array<ArrayBuffer>> {
  const challenge = await issueToken(getAccountCollection(context, 'passkeyChallenges'), {
    expiresAt: getExpiryTime(context, CHALLENGE_LIFETIME_MS),
  });
  return new Uint8Array(Buffer.from(challenge, 'base64url'));
}

function getExpectations(context: AccountContext): Expectations {
  const challenges = getAccountCollection(context, 'passkeyChallenges');
  return {
    expectedOrigin: context.settings.pageOrigin,
    expectedRPID: getRelyingPartyId(context),
    expectedChallenge: async (challenge) =>
      (await redeemToken(context, challenges, challenge)) !== null,
  };
}

function getRelyingPartyId(context: AccountContext): string {
  return new URL(context.settings.pageOrigin).hostname;
}

function rejectPasskey(): never {
  throw new SignInError('passkey_rejected');
}
