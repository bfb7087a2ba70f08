import pTimeout from 'p-timeout';

import { SignInError } from '@domain/accounts/signInError';
import { SECOND_MS } from '@domain/time';
import type { EndpointName, EndpointRequest, EndpointResponse } from '@functions/accounts/pageApi';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export async function callApi<Name extends EndpointName>(
  name: Name,
  request: EndpointRequest<Name>,
): Promise<EndpointResponse<Name>> {
  // The page is at `/` or at a function path, with or without a trailing slash.
  const pageUrl = location.origin + location.pathname.replace(/\/$/, '');
  const pendingResponse = fetch(`${pageUrl}/api/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  const response = await pTimeout(pendingResponse, { milliseconds: REQUEST_TIMEOUT_MS }).catch(() =>
    Promise.reject(new SignInError('network_failed')),
  );
  const body = await response.json();
  if (!response.ok) throw new SignInError(body.reason ?? 'unknown');
  return body;
}
