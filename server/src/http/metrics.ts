import type { FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { WorkerPool } from '../workers/pool.ts';

/** The status that nginx made customary for a request whose client left. */
const CLIENT_LEFT = 499;

/** Counts and timings only: no address, token, locale, hint or food is ever a label. */
export function collectMetrics(app: FastifyInstance, currentLoad: () => WorkerPool['load'] | undefined) {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const durations = new Histogram({
    name: 'tracker_recognize_seconds',
    help: 'Time to answer POST /v1/recognize, by status; 499 is a request that its client cancelled.',
    labelNames: ['status'],
    buckets: [0.01, 0.05, 0.1, 0.2, 0.3, 0.5, 1, 2, 5, 10, 30],
    registers,
  });
  app.addHook('onRequest', (request, { raw: response }, next) => {
    if (request.routeOptions.url === '/v1/recognize') {
      const stop = durations.startTimer();
      response.once('close', () =>
        stop({ status: response.writableFinished ? response.statusCode : CLIENT_LEFT }),
      );
    }
    next();
  });

  const gauges = [
    ['workers', 'tracker_workers', 'Worker threads.'],
    ['running', 'tracker_photos_running', 'Photos being read.'],
    ['waiting', 'tracker_photos_waiting', 'Photos waiting for a worker.'],
  ] as const;
  for (const [key, name, help] of gauges)
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(currentLoad()?.[key] ?? 0);
      },
    });
  new Counter({
    name: 'tracker_workers_replaced_total',
    help: 'Workers that crashed or stuck.',
    registers,
    collect() {
      this.reset();
      this.inc(currentLoad()?.workersLost ?? 0);
    },
  });
  return registry;
}
