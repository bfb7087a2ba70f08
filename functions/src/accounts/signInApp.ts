import { randomBytes } from 'node:crypto';
import compression from 'compression';
import express from 'express';
import type { Express, NextFunction, Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';

import { SignInError, type SignInErrorReason } from '@domain/accounts/signInError';

import type { AccountContext } from './accountServices';
import { pageLanguageSchema, parseAuthorizationRequest } from './authorizationCodes';
import { callEndpoint, isEndpointName } from './endpoints';
import { readPageAssets } from './page/pageAssets';
import { renderInvalidLinkPage, renderSignInPage } from './page/renderPage';
import { createSecurityHeaders } from './page/securityHeaders';
import { getCallerId } from './rateLimits';

const MAX_BODY_BYTES = 32 * 1024;

/** Any other reason has status 400. */
const ERROR_STATUSES: Partial<Record<SignInErrorReason, number>> = {
  rate_limited: 429,
  send_failed: 502,
};

/** The hosted page and its API. The Cloud Functions runtime has already parsed a JSON body. */
export function createSignInApp(context: AccountContext): Express {
  const app = express();
  // Google's front end appends the caller's address to X-Forwarded-For; a client can write any
  // entry before it. With one trusted hop, `request.ip` is that last entry.
  app.set('trust proxy', 1);
  app.use(compression());
  app.use((request, response, next) => {
    response.locals.nonce = randomBytes(16).toString('base64');
    response.set('Cache-Control', 'no-store');
    createSecurityHeaders(context.settings, response.locals.nonce)(request, response, next);
  });

  app.get('/', async ({ query }, response) => {
    const language = pageLanguageSchema.parse(query.ui_locales);
    const page = { settings: context.settings, language, nonce: response.locals.nonce };
    if (parseAuthorizationRequest(context, query)) response.send(await renderSignInPage(page));
    else response.status(400).send(await renderInvalidLinkPage(page));
  });

  app.get('/fonts/:language', async ({ params }, response) => {
    const language = pageLanguageSchema.parse(params.language);
    const { fontFaces } = await readPageAssets(context.settings.pageDirectory, language);
    response.type('css').set('Cache-Control', 'public, max-age=86400').send(fontFaces);
  });

  app.post('/api/:name', async (request, response) => {
    const { name } = request.params;
    const isTooLarge = Number(request.get('Content-Length')) > MAX_BODY_BYTES;
    // Requiring JSON makes a browser ask for CORS approval, which no other origin receives.
    if (!isEndpointName(name) || !request.is('json') || isTooLarge) {
      throw new SignInError('invalid_request');
    }
    const result = await callEndpoint(context, name, request.body, getCallerId(request.ip));
    response.json(result ?? {});
  });

  app.use(sendError);
  return app;
}

// Express recognizes an error handler by its four parameters.
function sendError(
  error: unknown,
  _request: Request,
  response: Response,
  _next: NextFunction,
): void {
  if (error instanceof SignInError) {
    const { reason } = error;
    logger.info('Refused a sign-in request', { reason });
    response.status(ERROR_STATUSES[reason] ?? 400).json({ reason });
  } else {
    logger.error('Failed to handle a sign-in request', error);
    response.status(500).json({ reason: 'unknown' });
  }
}
