import type { AccountCallables } from './accounts/callables';
import type { ModerationCallables } from './moderation/callables';
import type { ReportCallables } from './reports/callables';
import type { TripCallables } from './trips/callables';

export const FUNCTIONS_REGION = 'asia-south1';

/** The contract between the app and the server. Payloads carry times as epoch milliseconds. */
type Callables = AccountCallables & ModerationCallables & ReportCallables & TripCallables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];
