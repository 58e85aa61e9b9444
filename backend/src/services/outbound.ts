import { type AxiosInstance, create } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';

/** An HTTP client for addresses that users give. Its agents refuse private addresses, on every redirect too. */
export function publicOnlyClient(alsoAllowed: string[] = []): AxiosInstance {
  const agentOptions = { keepAlive: true, timeout: 4000, allowIPAddressList: alsoAllowed };
  return create({
    adapter: 'http',
    // A proxy from the environment would make the connection, out of the agents' sight.
    proxy: false,
    httpAgent: new RequestFilteringHttpAgent(agentOptions),
    httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
    headers: { 'User-Agent': 'Stayswept/1.0 (calendar sync)' },
  });
}

/** Whether the agents refused a request. They say so only in the error's message. */
export function isPrivateAddressError(error: unknown): boolean {
  return error instanceof Error && /^DNS lookup .* is not allowed/.test(error.message);
}
