import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** The bundler puts a hash of a file's content in its name, so such a file never changes. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[^/\\]+$/;

/** Serves a built web app, taking the `.br` or `.gz` beside a file when the browser accepts it. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
  if (!existsSync(join(folder, 'index.html'))) throw new Error(`There is no built web app in ${folder}.`);
  serveServiceWorker(app, folder);
  await app.register(fastifyStatic, {
    root: resolve(folder),
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, path) =>
      void reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
}

/**
 * The service worker keeps the page together with its headers. Making the policy part of the page's revision
 * has an installed app fetch it again when OTHER_SERVERS changes.
 */
function serveServiceWorker(app: FastifyInstance, folder: string) {
  app.get('/sw.js', { schema: { hide: true } }, async (_request, reply) => {
    const policy = hash('sha256', String(reply.getHeader('content-security-policy'))).slice(0, 8);
    const script = await readFile(join(folder, 'sw.js'), 'utf8');
    return reply
      .type('text/javascript')
      .header('cache-control', 'no-cache')
      .send(script.replace('"index.html",revision:"', `$&${policy}`));
  });
}

/** A browser opening one of the app's own addresses, such as /history, as opposed to a missing file. */
export const asksForScreen = ({ method, url, headers }: FastifyRequest) =>
  method === 'GET' && headers.accept?.includes('text/html') && !/^\/v1\/|^[^?]*\.\w+(\?|$)/.test(url);
