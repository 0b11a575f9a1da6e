import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import type { FastifyInstance } from 'fastify';
import { createServer } from '../http/server.ts';
import { log } from '../log.ts';
import { fetchOptionalModels, fetchRequiredModels } from '../models/fetch-models.ts';
import type { Settings } from '../settings.ts';
import { type Engine, startEngine } from '../workers/engine.ts';
import { servingSettings } from './exposure.ts';
import { lanAddresses, pairingInstructions } from './pairing-code.ts';

/** Under the 30 seconds that Kubernetes allows by default. */
const SHUTDOWN_DEADLINE_MS = 20_000;

/** `prepareWebApp` runs while the models download, and resolves with the folder to serve. */
export async function serve(args: string[], prepareWebApp?: () => Promise<string>) {
  const { values: flags } = parseArgs({
    args,
    options: { lan: { type: 'boolean', default: false }, web: { type: 'string' } },
  });
  const settings = servingSettings(process.env, flags.lan);

  const loaded: { engine?: Engine } = {};
  async function open() {
    const webFolder = flags.web ?? (await prepareWebApp?.());
    const app = await createServer({ settings, webFolder, currentEngine: () => loaded.engine });
    return { app, port: await listen(app, settings) };
  }

  void fetchOptionalModels(settings);
  const [{ app, port }] = await Promise.all([open(), fetchRequiredModels(settings)]);
  loaded.engine = await startEngine(settings);
  stopOnSignal(app, loaded.engine);

  log(`Ready at http://${localHostOf(settings)}:${port} (${settings.WORKERS} × ${settings.THREADS} threads)`);
  if (flags.lan) await printPairing(settings, port);
}

async function listen(app: FastifyInstance, { LISTEN = '127.0.0.1', PORT }: Settings) {
  try {
    await app.listen({ host: LISTEN, port: PORT });
    return (app.server.address() as AddressInfo).port;
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(`Port ${PORT} is in use. Stop the other program, or set PORT to another number.`, {
      cause,
    });
  }
}

function localHostOf({ LISTEN = '0.0.0.0' }: Settings) {
  if (LISTEN === '0.0.0.0' || LISTEN === '::') return '127.0.0.1';
  return LISTEN.includes(':') ? `[${LISTEN}]` : LISTEN;
}

async function printPairing(settings: Settings, port: number) {
  const listensEverywhere = settings.LISTEN === '0.0.0.0' || settings.LISTEN === '::';
  const hosts = listensEverywhere ? lanAddresses(networkInterfaces()) : [localHostOf(settings)];
  const [url, ...others] = settings.PUBLIC_URL
    ? [settings.PUBLIC_URL]
    : hosts.map((host) => `http://${host}:${port}`);
  const local = `http://${localHostOf(settings)}:${port}`;

  log(await pairingInstructions({ url: url ?? local, token: settings.TOKEN }));
  if (!url)
    log(
      'This machine is on no private network, so only a simulator on it can use that address. Join one, or set PUBLIC_URL.',
    );
  if (others.length > 0) log(`If the phone cannot reach that address, try ${others.join(' or ')}.`);

  const query = new URLSearchParams({ url: local, token: settings.TOKEN ?? '' }).toString();
  log(`To use the web app on this machine, open ${local}/pair?${query}`);
}

/** Takes no new connection, answers the photos it has, and exits. */
function stopOnSignal(app: FastifyInstance, engine: Engine) {
  let stopping: Promise<never> | undefined;
  async function stop() {
    setTimeout(() => process.exit(1), SHUTDOWN_DEADLINE_MS);
    await app.close();
    await engine.pool.close();
    return process.exit(0);
  }
  // One Ctrl-C arrives several times, since npm and the launcher each pass it on.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void (stopping ??= stop()));
}
