import type { AdminClients } from './admin';
import type { Collections } from './documents';

/** The dependencies of every handler. */
export interface ServerContext extends AdminClients {
  collections: Collections;
  getCurrentTime: () => number;
}
