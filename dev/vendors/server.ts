import { text } from 'node:stream/consumers';

import type { Services } from '@/backend/src/platform/services';
import { VENDORS } from '@/contract/management/shapes';

import { serveLocally } from '../loopback';
import type { Answer, Asked, StandInAccount } from './account';
import { beds24StandIn } from './beds24';
import { hostawayStandIn } from './hostaway';
import { smoobuStandIn } from './smoobu';

/** Stands in for Hostaway, Beds24 and Smoobu. */
export interface VendorServer {
  urls: Services['vendorUrls'];
  accounts: StandInAccount[];
  /** Sees each request, and may change an account, stall, or answer in the stand-in's place. */
  intercept?(asked: Asked, answer: () => Answer): Answer | Promise<Answer>;
  close(): Promise<void>;
}

export async function startVendorServer(now: () => Date): Promise<VendorServer> {
  const standIns = { hostaway: hostawayStandIn(), beds24: beds24StandIn(), smoobu: smoobuStandIn() };
  const { url, close } = await serveLocally(async (request, response) => {
    const { method = 'GET', headers } = request;
    const [, name, path = '', query] = request.url?.match(/^\/(\w+)([^?]*)(.*)/) ?? [];
    const vendor = VENDORS.find((each) => each === name);
    if (!vendor) return response.writeHead(404).end();

    const body = await text(request);
    const asked = {
      vendor,
      method,
      path,
      query: new URLSearchParams(query),
      headers,
      body,
      now: now().getTime(),
    };
    const usual = (): Answer =>
      standIns[vendor](
        asked,
        server.accounts.filter((account) => account.vendor === vendor),
      );
    const answer = (await server.intercept?.(asked, usual)) ?? usual();
    return response
      .writeHead(answer.status ?? 200, { 'content-type': 'application/json', ...answer.headers })
      .end(typeof answer.body === 'object' ? JSON.stringify(answer.body) : answer.body);
  });
  const urls = { hostaway: `${url}/hostaway`, beds24: `${url}/beds24`, smoobu: `${url}/smoobu` };
  const server: VendorServer = { urls, accounts: [], close };
  return server;
}
