import { beforeEach, expect, it } from 'vitest';

import { MINUTE_MS } from '@domain/time';
import { clearEmulators } from '@test/server/support/database';

import { startSignInServer } from './signInServer';
import { createSoftwareAuthenticator, registerPasskey } from './softwareAuthenticator';

const REJECTION = { reason: 'passkey_rejected' };

let server;
let session;
let authenticator;

beforeEach(async () => {
  await clearEmulators();
  server = await startSignInServer();
  session = await server.verifyPhone();
  authenticator = await registerPasskey(server, session);
});

async function signNewChallenge(signer = authenticator, origin?) {
  return signer.signChallenge(await server.callApi('startPasskeySignIn', {}), origin);
}

const verifyPasskey = (credential) => server.callApi('verifyPasskey', { credential });

it('signs in to the account that registered the passkey', async () => {
  const owner = await server.finishSignIn(session);
  const passkeySession = await verifyPasskey(await signNewChallenge());
  expect((await server.finishSignIn(passkeySession)).uid).toBe(owner.uid);
});

it('names a passkey with only the last four digits of the number', async () => {
  const { user } = await server.callApi('startPasskeyRegistration', session);
  expect(user.name).toBe('•••••• 2345');
});

it('refuses a registration without a verified sign-in', async () => {
  const options = await server.callApi('startPasskeyRegistration', session);
  const credential = createSoftwareAuthenticator().createCredential(options);
  const request = { sessionToken: 'a'.repeat(43), credential };
  expect(await server.callApi('registerPasskey', request)).toEqual({ reason: 'session_expired' });
});

it('refuses a passkey that is not registered', async () => {
  const credential = await signNewChallenge(createSoftwareAuthenticator());
  expect(await verifyPasskey(credential)).toEqual(REJECTION);
});

it('refuses a signature by another key', async () => {
  const { response } = await signNewChallenge(createSoftwareAuthenticator());
  expect(await verifyPasskey({ ...(await signNewChallenge()), response })).toEqual(REJECTION);
});

it('refuses a signature for another origin', async () => {
  const credential = await signNewChallenge(authenticator, 'https://example.com');
  expect(await verifyPasskey(credential)).toEqual(REJECTION);
});

it('refuses a reused challenge', async () => {
  const credential = await signNewChallenge();
  expect(await verifyPasskey(credential)).toHaveProperty('sessionToken');
  expect(await verifyPasskey(credential)).toEqual(REJECTION);
});

it('refuses a challenge that is 5 minutes old', async () => {
  const credential = await signNewChallenge();
  server.advanceClock(5 * MINUTE_MS);
  expect(await verifyPasskey(credential)).toEqual(REJECTION);
});

it('replaces only the oldest passkey with the 11th', async () => {
  const secondAuthenticator = await registerPasskey(server, session);
  for (let count = 2; count < 11; count++) await registerPasskey(server, session);
  expect(await verifyPasskey(await signNewChallenge())).toEqual(REJECTION);
  const credential = await signNewChallenge(secondAuthenticator);
  expect(await verifyPasskey(credential)).toHaveProperty('sessionToken');
});
