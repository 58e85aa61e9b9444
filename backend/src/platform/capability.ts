import type { Socket } from 'socket.io';

import type { Context } from './context';
import type { JobHandler } from './jobs';
import type { Route } from './route';
import type { Viewer } from './viewer';

/** Runs every minute, to act on what the product's own rows say is due. Two processes may run it at once. */
export type Sweep = (ctx: Context) => Promise<void>;

/** What one folder of the backend adds to the server. */
export interface Capability {
  routes?: Route[];
  jobs?: JobHandler[];
  sweeps?: Sweep[];
  /** Adds listeners to a signed-in socket. A socket ends when its viewer's memberships change. */
  onSocket?(ctx: Context, socket: Socket, viewer: Viewer): void;
}
