import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** The bundler puts a hash of a file's content in its name, so such a file never changes. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.[^/\\]+$/;

/** Serves a built web app, taking the `.br` or `.gz` beside a file when the browser accepts it. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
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

/** A browser opening one of the app's own addresses, such as /history, as opposed to a missing file. */
export const asksForScreen = ({ method, url, headers }: FastifyRequest) =>
  method === 'GET' && headers.accept?.includes('text/html') && !/^\/v1\/|^[^?]*\.\w+(\?|$)/.test(url);
