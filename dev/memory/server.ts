import fastifyCors from '@fastify/cors';
import fastifyMultipart from '@fastify/multipart';
import { fastify, type FastifyInstance } from 'fastify';
import { Server } from 'socket.io';

import { Refusal } from '@/backend/src/platform/refusal';
import type { User } from '@/contract/accounts/shapes';
import { API_PREFIX } from '@/contract/call';
import { MAX_MEGABYTES, MEGABYTE } from '@/contract/media/shapes';
import type { RefusalBody } from '@/contract/shapes';
import { CHANGED_EVENT } from '@/contract/topics';

import { addAccountRoutes, type SendCode } from './accounts';
import { addJobRoutes } from './jobs';
import { addOfferRoutes } from './offers';
import type { AddRoute } from './route';
import { addScheduleRoutes } from './schedules';
import type { World } from './world';

const NOT_COVERED: RefusalBody = {
  code: 'memory.notCovered',
  message: 'The in-memory server covers sign-in, schedules, offers and jobs. Use “npm run dev” for the rest.',
  values: {},
};

/** A stand-in for the backend that answers the main calls from memory, by the contract's shapes and rules. */
export async function buildMemoryServer(world: World, sendCode: SendCode): Promise<FastifyInstance> {
  const server = fastify();
  await server.register(fastifyCors, { methods: '*' });
  await server.register(fastifyMultipart, { limits: { fileSize: MAX_MEGABYTES.video * MEGABYTE } });
  const io = new Server(server.server, { transports: ['websocket'], serveClient: false });
  world.onChange = () => io.emit(CHANGED_EVENT, { topics: ['cleanings'] });
  const sessions = new Map<string, User>();

  const on: AddRoute = (call, answer) =>
    server.route({
      method: call.method,
      url: API_PREFIX + call.path,
      async handler(request) {
        const token = request.headers.authorization?.replace('Bearer ', '') ?? '';
        const user = sessions.get(token);
        if (!user && !call.open) throw new Refusal(401, 'server.signedOut');
        const input = {
          params: call.params?.parse(request.params),
          query: call.query?.parse(request.query),
          body: call.body?.parse(request.body),
        };
        const response = await answer({ ...input, request, user, token } as Parameters<typeof answer>[0]);
        return call.response.parse(response);
      },
    });

  addAccountRoutes(on, world, sessions, sendCode);
  addScheduleRoutes(on, world);
  addOfferRoutes(on, world);
  addJobRoutes(on, world);
  server.get(`${API_PREFIX}/health`, () => ({ ok: true }));
  server.setNotFoundHandler((_, reply) => reply.status(400).send(NOT_COVERED));
  server.setErrorHandler((error, _, reply) => {
    if (error instanceof Refusal) return reply.status(error.status).send(error.toBody());
    console.error(error);
    return reply.status(500).send();
  });
  return server;
}
