import { once } from 'node:events';
import express from 'express';

import { fetchEmailCodes, fetchSmsCodes } from '@dev/emulators/sentCodes';
import { getConfiguredPorts } from '@dev/ports';
import { buildAuthorizationQuery, CODE_VERIFIER } from '@test/builders/authorization';
import { createTestServer } from '@test/server/support/testServer';

export const PHONE_NUMBER = '+919825012345';
export const EMAIL = 'ramesh@example.com';

/** `createTestServer` with `signIn` on a local port, and the steps that the page and app take. */
export async function startSignInServer(serviceOverrides = {}) {
  const server = createTestServer(serviceOverrides);
  // The Cloud Functions runtime also parses the body before it calls the function.
  const listener = express().use(express.json(), server.functions.signIn).listen(0, '127.0.0.1');
  await once(listener.unref(), 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  const callApi = (name, body, headers) => postJson(`${url}/api/${name}`, body, headers);

  async function verifyPhone(phoneNumber = PHONE_NUMBER) {
    return callApi('verifyPhone', { idToken: await fetchPhoneIdToken(phoneNumber) });
  }

  async function sendEmailCode(email = EMAIL, language = 'en') {
    await callApi('sendEmailCode', { email, language });
    return (await fetchEmailCodes('127.0.0.1', getConfiguredPorts())).at(-1);
  }

  async function verifyEmail(email = EMAIL) {
    return callApi('verifyEmailCode', { email, code: (await sendEmailCode(email)).code });
  }

  async function issueCode(session, queryOverrides = {}) {
    const query = buildAuthorizationQuery(queryOverrides);
    const { redirectUrl } = await callApi('authorize', { ...session, query });
    return new URL(redirectUrl).searchParams.get('code');
  }

  const exchangeCode = (code, codeVerifier = CODE_VERIFIER) =>
    server.callFunction('exchangeAuthorizationCode', { code, codeVerifier });

  /** Signs the app in with the page's `session`. The result is a `caller` for `callFunction`. */
  async function finishSignIn(session, queryOverrides = {}) {
    const { customToken } = await exchangeCode(await issueCode(session, queryOverrides));
    const { idToken } = await callAuthApi('signInWithCustomToken', { token: customToken });
    const token = decodeJwt(idToken);
    return { uid: token.sub, token, idToken };
  }

  return {
    ...server,
    url,
    callApi,
    verifyPhone,
    sendEmailCode,
    verifyEmail,
    issueCode,
    exchangeCode,
    finishSignIn,
  };
}

export async function fetchPhoneIdToken(phoneNumber = PHONE_NUMBER) {
  const { sessionInfo } = await callAuthApi('sendVerificationCode', { phoneNumber });
  const { code } = (await fetchSmsCodes('127.0.0.1', getConfiguredPorts())).at(-1);
  return (await callAuthApi('signInWithPhoneNumber', { sessionInfo, code })).idToken;
}

/** Calls the Auth emulator as a client does. */
export function callAuthApi(method, body) {
  const apiUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  return postJson(`${apiUrl}/v1/accounts:${method}?key=demo-api-key`, body);
}

export function decodeJwt(token) {
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());
}

async function postJson(url, body, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}
