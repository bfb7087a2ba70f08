import type { AuthenticationResponseJSON, RegistrationResponseJSON } from '@simplewebauthn/server';
import * as z from 'zod';

import { tokenSchema } from '@domain/accounts/callables';
import { VERIFICATION_CODE_LENGTH } from '@domain/accounts/contact';
import { SignInError } from '@domain/accounts/signInError';
import { languageSchema } from '@domain/language';

import type { AccountContext } from './accountServices';
import { createRedirectUrl } from './authorizationCodes';
import { verifyPhoneIdToken } from './authUsers';
import { sendEmailCode, verifyEmailCode } from './emailCodes';
import type { EndpointName, EndpointRequest, EndpointResponse } from './pageApi';
import {
  createAuthenticationOptions,
  createRegistrationOptions,
  registerPasskey,
  verifyPasskey,
} from './passkeys';
import { enforceRateLimit } from './rateLimits';
import { readSessionUserId, startSession } from './signInSessions';

type Endpoints = {
  [Name in EndpointName]: {
    schema: z.ZodType<EndpointRequest<Name>>;
    handle(
      context: AccountContext,
      request: EndpointRequest<Name>,
      callerId: string,
    ): Promise<EndpointResponse<Name>>;
  };
};

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const sessionSchema = z.object({ sessionToken: tokenSchema });

/** Checks only `id`; the WebAuthn library validates the other fields of a credential. */
function createCredentialSchema<Credential>(): z.ZodType<Credential> {
  const schema = z.object({ id: z.string() });
  return z.custom<Credential>((value) => schema.safeParse(value).success);
}

const ENDPOINTS: Endpoints = {
  verifyPhone: {
    schema: z.object({ idToken: z.string() }),
    handle: async (context, { idToken }) =>
      startSession(context, await verifyPhoneIdToken(context, idToken)),
  },
  sendEmailCode: {
    schema: z.object({ email: emailSchema, language: languageSchema }),
    handle: sendEmailCode,
  },
  verifyEmailCode: {
    schema: z.object({ email: emailSchema, code: z.string().length(VERIFICATION_CODE_LENGTH) }),
    handle: async (context, request) =>
      startSession(context, await verifyEmailCode(context, request)),
  },
  startPasskeySignIn: { schema: z.object({}), handle: createAuthenticationOptions },
  verifyPasskey: {
    schema: z.object({ credential: createCredentialSchema<AuthenticationResponseJSON>() }),
    handle: async (context, { credential }) =>
      startSession(context, await verifyPasskey(context, credential)),
  },
  startPasskeyRegistration: {
    schema: sessionSchema,
    handle: async (context, session) =>
      createRegistrationOptions(context, await readSessionUserId(context, session)),
  },
  registerPasskey: {
    schema: sessionSchema.extend({
      credential: createCredentialSchema<RegistrationResponseJSON>(),
    }),
    handle: async (context, { credential, ...session }) =>
      registerPasskey(context, await readSessionUserId(context, session), credential),
  },
  authorize: {
    schema: sessionSchema.extend({ query: z.record(z.string(), z.string()) }),
    async handle(context, { query, ...session }) {
      const userId = await readSessionUserId(context, session);
      return { redirectUrl: await createRedirectUrl(context, userId, query) };
    },
  },
};

export function isEndpointName(name: string): name is EndpointName {
  return Object.hasOwn(ENDPOINTS, name);
}

export async function callEndpoint<Name extends EndpointName>(
  context: AccountContext,
  name: Name,
  body: unknown,
  callerId: string,
): Promise<EndpointResponse<Name>> {
  const { schema, handle } = ENDPOINTS[name];
  const request = schema.safeParse(body);
  if (!request.success) {
    const [field] = request.error.issues[0].path;
    throw new SignInError(field === 'email' ? 'invalid_email' : 'invalid_request');
  }
  await enforceRateLimit(context, 'requestsPerCaller', callerId);
  return handle(context, request.data, callerId);
}
