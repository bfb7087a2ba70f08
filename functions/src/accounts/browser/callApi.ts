import pTimeout from 'p-timeout';

import { SignInError } from '@domain/accounts/signInError';
import { SECOND_MS } from '@domain/time';
import type { EndpointName, EndpointRequest, EndpointResponse } from '@functions/accounts/pageApi';

import { pageUrl } from './pageConfig';

const REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

export async function callApi<Name extends EndpointName>(
  name: Name,
  request: EndpointRequest<Name>,
): Promise<EndpointResponse<Name>> {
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
