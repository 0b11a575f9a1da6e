import rateLimit from '@fastify/rate-limit';
import { isLoopbackHost } from '@tracker/core/pairing/private-address';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';

/** Programs on this machine are not limited, but a proxy on it that forwards for others is. */
const isLocalProgram = (request: FastifyRequest) =>
  isLoopbackHost(request.ip) && request.headers['x-forwarded-for'] === undefined;

/** Limits each client address on the routes of `app`. Addresses are held in memory only. */
export async function limitRate(app: FastifyInstance, perMinute: number) {
  if (perMinute === 0) return;
  await app.register(rateLimit, {
    global: false,
    max: perMinute,
    timeWindow: 60_000,
    allowList: isLocalProgram,
    errorResponseBuilder: (_request, { ttl }) =>
      new Refusal('rate-limited', `More than ${perMinute} requests in a minute.`, Math.ceil(ttl / 1000)),
  });
  app.addHook('onRequest', app.rateLimit());
}
