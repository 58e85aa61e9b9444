import { clearInterval, setInterval } from 'node:timers';

import fastifyCors from '@fastify/cors';
import fastifyHelmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import fastifyMultipart from '@fastify/multipart';
import fastifySwagger from '@fastify/swagger';
import { fastify, type FastifyError, type FastifyInstance, type FastifySchema } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { API_PREFIX, type Call } from '@/contract/call';
import { MINUTE } from '@/contract/time';

import type { Context } from './context';
import { asRefusal, MAX_BODY_MEGABYTES } from './http-errors';
import { answerOnce } from './receipts';
import { Refusal } from './refusal';
import type { Route } from './route';
import type { FindViewer, Viewer } from './viewer';
import { serveWebApp } from './web-app';

const securityHeaders: FastifyHelmetOptions = {
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      mediaSrc: ["'self'", 'blob:'],
      connectSrc: ["'self'", 'blob:', 'https://*.sentry.io'],
      // It would break a server that is reached over plain HTTP on a private network.
      upgradeInsecureRequests: null,
    },
  },
  // Signed media addresses are shown by apps on other origins too.
  crossOriginResourcePolicy: { policy: 'cross-origin' },
};

function schemaOf({ summary, open, multipart, params, query, body, response }: Call): FastifySchema {
  return {
    summary,
    security: open ? [] : [{ token: [] }],
    response: { 200: response },
    ...(multipart && { consumes: ['multipart/form-data'] }),
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
  };
}

/** A reply is checked against its shape, which also drops every field that the shape does not name. */
function replyWriter({ schema }: { schema: z.ZodType }): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

function addRoute(
  server: FastifyInstance,
  ctx: Context,
  findViewer: FindViewer,
  { call, answer }: Route,
): void {
  server.route({
    method: call.method,
    url: API_PREFIX + call.path,
    schema: schemaOf(call),
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (call.open) return;
      const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
      const viewer = token && (await findViewer(token));
      if (!viewer) throw new Refusal(401, 'server.signedOut');
      request.setDecorator('viewer', viewer);
    },
    handler(request, reply) {
      const run = (): Promise<unknown> =>
        answer({ ctx, request, reply }, request.getDecorator<Viewer | null>('viewer'));
      return call.open ? run() : answerOnce(ctx, request, run);
    },
  });
}

/** Logs name the route's pattern, never the address itself, which may hold a token or a search. */
function logRequests(server: FastifyInstance, { log }: Context): void {
  server.addHook('onResponse', ({ method, routeOptions }, { statusCode, elapsedTime }, done) => {
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
    done();
  });
  server.setErrorHandler<FastifyError>((err, request, reply) => {
    const refusal = asRefusal(err) ?? new Refusal(500, 'server.failed');
    if (refusal.status === 500) log.error({ err, route: request.routeOptions.url }, 'request failed');
    return reply.status(refusal.status).type('application/json').send(refusal.toBody());
  });
}

/** A connection that is busy when shutdown begins would otherwise be kept alive, and waited for. */
function dropConnectionsWhenClosing(server: FastifyInstance): void {
  server.addHook('preClose', (done) => {
    const dropping = setInterval(() => server.server.closeIdleConnections(), 50).unref();
    server.server.once('close', () => clearInterval(dropping));
    done();
  });
}

function addOperatorRoutes(server: FastifyInstance, { pool }: Context): void {
  server.get(`${API_PREFIX}/health`, { schema: { summary: 'Answer while the process runs' } }, () => ({
    ok: true,
  }));
  server.get(
    `${API_PREFIX}/health/ready`,
    { schema: { summary: 'Answer 503 without the database' } },
    (_, reply) =>
      pool.query('select 1').then(
        () => reply.send({ ok: true }),
        () => reply.status(503).send({ ok: false }),
      ),
  );
  server.get(`${API_PREFIX}/openapi.json`, { schema: { hide: true } }, () => server.swagger());
}

export async function buildHttpServer(
  ctx: Context,
  routes: Route[],
  findViewer: FindViewer,
): Promise<FastifyInstance> {
  const server = fastify({
    bodyLimit: MAX_BODY_MEGABYTES * 1024 * 1024,
    trustProxy: ctx.settings.TRUST_PROXY ?? false,
    // A limit on silence, not on length: a video can take an hour on a weak signal.
    connectionTimeout: 2 * MINUTE,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(replyWriter);
  server.decorateRequest('viewer', null);
  logRequests(server, ctx);
  dropConnectionsWhenClosing(server);

  await server.register(fastifyHelmet, securityHeaders);
  // Calls carry a bearer token and no cookie, so another origin gains nothing by making one.
  await server.register(fastifyCors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await server.register(fastifyMultipart);
  await server.register(fastifySwagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Stayswept', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });

  for (const route of routes) addRoute(server, ctx, findViewer, route);
  addOperatorRoutes(server, ctx);
  await serveWebApp(server, ctx.settings.WEB_DIR);
  return server;
}
