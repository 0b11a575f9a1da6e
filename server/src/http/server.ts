import swagger from '@fastify/swagger';
import { SERVICE_NAME, serverStatusSchema } from '@tracker/core/pairing/server-status';
import { errorReplySchema } from '@tracker/core/recognition/contract';
import fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';
import type { Engine } from '../workers/engine.ts';
import { checkCaller, checkToken } from './access.ts';
import { sendError } from './errors.ts';
import { collectMetrics } from './metrics.ts';
import { limitRate } from './rate-limit.ts';
import { recognizeRoute } from './recognize-route.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { asksForScreen, serveWebApp } from './web-app.ts';

export interface ServerOptions {
  settings: Settings;
  /** Undefined until the models have loaded; the diary is served meanwhile. */
  currentEngine: () => Engine | undefined;
  webFolder?: string;
}

/** There is no request log: even an address and a time would say when someone eats. */
export async function createServer(options: ServerOptions) {
  const { settings, webFolder } = options;
  const app = fastify({
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: 60_000,
    return503OnClosing: false,
    frameworkErrors: (error, request, reply) => void sendError(error, request, reply),
  });
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError).removeContentTypeParser('text/plain');
  app.addHook('onRequest', (request, _reply, next) => {
    checkCaller(request.headers, settings);
    next();
  });
  hangUpWhileClosing(app);

  await addSecurityHeaders(app, settings);
  await describeApi(app);
  await app.register(api, options);
  if (webFolder) await serveWebApp(app, webFolder);
  app.setNotFoundHandler((request, reply) => {
    if (webFolder && asksForScreen(request)) return reply.sendFile('index.html');
    throw new Refusal(
      'not-found',
      'There is nothing at this address. The API is described at /openapi.json.',
    );
  });
  return app;
}

async function api(app: FastifyInstance, { settings, currentEngine }: ServerOptions) {
  const metrics = collectMetrics(app, () => currentEngine()?.pool.load);
  const readyEngine = () => {
    const engine = currentEngine();
    if (!engine) throw new Refusal('starting', 'The server is still loading its models.', 5);
    return engine;
  };

  app.addHook('onRequest', (_request, reply, next) => {
    reply.header('cache-control', 'no-store');
    next();
  });
  app.get('/health', { schema: HEALTH }, () => {
    if (readyEngine().pool.load.workers === 0) throw new Refusal('unavailable', 'No worker is running.', 5);
    return { status: 'ok' };
  });

  await app.register(async (guarded) => {
    await limitRate(guarded, settings.RATE_LIMIT);
    guarded.addHook('onRequest', (request, _reply, next) => {
      checkToken(request.headers, settings);
      next();
    });
    guarded.get('/v1/status', { schema: STATUS }, () => {
      readyEngine();
      return { service: SERVICE_NAME, version: manifest.version };
    });
    guarded.get('/metrics', { schema: { summary: 'Prometheus metrics' } }, async (_request, reply) =>
      reply.type(metrics.contentType).send(await metrics.metrics()),
    );
    await guarded.register(recognizeRoute, { readyEngine, maxPhotoMb: settings.MAX_PHOTO_MB });
  });
}

const HEALTH = {
  summary: 'Whether photos can be answered',
  security: [],
  response: { 200: z.object({ status: z.literal('ok') }), 503: errorReplySchema },
};
const STATUS = {
  summary: 'Test an address and its token',
  response: { 200: serverStatusSchema, 401: errorReplySchema, 503: errorReplySchema },
};

async function describeApi(app: FastifyInstance) {
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ai Food Water Tracker recognition server', version: manifest.version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }, {}],
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** Otherwise a kept-alive connection that was busy at shutdown would hold the process until it timed out. */
function hangUpWhileClosing(app: FastifyInstance) {
  app.addHook('onResponse', (_request, _reply, next) => {
    if (!app.server.listening) setImmediate(() => app.server.closeIdleConnections());
    next();
  });
}
