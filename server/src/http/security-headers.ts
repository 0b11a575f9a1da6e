import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings.ts';

const OPEN_FOOD_FACTS = 'https://world.openfoodfacts.org';
const OWN = ["'self'", 'blob:', 'data:'];

/** The browser itself then holds the web app to its promise of contacting no other host. */
const contentPolicy = (otherServers: string[]) => ({
  defaultSrc: OWN,
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  // React Native for Web writes its style sheet at run time.
  styleSrc: ["'self'", "'unsafe-inline'"],
  connectSrc: [...OWN, OPEN_FOOD_FACTS, ...otherServers],
  objectSrc: ["'none'"],
  frameSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'self'"],
  frameAncestors: ["'none'"],
});

export async function addSecurityHeaders(app: FastifyInstance, settings: Settings) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(settings.OTHER_SERVERS) },
    // HTTPS is the proxy's, and so is the promise to keep it.
    strictTransportSecurity: false,
  });
  await app.register(cors, {
    origin: settings.ALLOWED_ORIGINS,
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
}
