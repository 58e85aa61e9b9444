import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

export const LOOPBACK = '127.0.0.1';

export interface LocalServer {
  url: string;
  port: number;
  close(): Promise<void>;
}

/** Serves `listener` to this machine only, on a free port unless one is given. */
export async function serveLocally(listener: RequestListener, wantedPort = 0): Promise<LocalServer> {
  const server = createServer(listener).listen(wantedPort, LOOPBACK);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://${LOOPBACK}:${port}`,
    port,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** The preferred port if it is free, or else any free one. */
export async function freePort(preferred = 0): Promise<number> {
  const idle = (): void => undefined;
  const probe = await serveLocally(idle, preferred).catch(() => serveLocally(idle));
  await probe.close();
  return probe.port;
}
