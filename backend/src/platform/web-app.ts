import { extname, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { API_PREFIX } from '@/contract/call';

import { Refusal } from './refusal';

const NAMED_BY_CONTENT = /[.-][\da-f]{32}[.@]/;

/** Serves the web build. An address that is neither a file nor a call is one of the app's screens. */
export async function serveWebApp(server: FastifyInstance, folder: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: resolve(folder),
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        NAMED_BY_CONTENT.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  server.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen = request.method === 'GET' && !path.startsWith(`${API_PREFIX}/`) && !extname(path);
    if (!isScreen) throw new Refusal(404, 'server.notFound');
    return reply.sendFile('index.html');
  });
}
