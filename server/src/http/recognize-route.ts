import {
  errorReplySchema,
  recognitionRequestSchema,
  recognitionResultSchema,
} from '@tracker/core/recognition/contract';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { Refusal } from '../refusal.ts';
import type { Engine } from '../workers/engine.ts';
import { busy } from '../workers/pool.ts';
import { createUploadLimits, tooLarge } from './upload-limits.ts';

const schema = {
  summary: 'Recognise the food, label or barcode in a photo',
  description: 'Nothing of the photo or of the reply is kept.',
  body: recognitionRequestSchema,
  response: {
    200: recognitionResultSchema,
    400: errorReplySchema.describe('The request is not valid, or the photo is cut off or damaged.'),
    401: errorReplySchema.describe('The token is missing or wrong.'),
    403: errorReplySchema.describe('The Host or Origin header is not allowed.'),
    413: errorReplySchema.describe('The photo has too many bytes or pixels.'),
    415: errorReplySchema.describe('The photo is not a JPEG, PNG, WebP or HEIC, or the body is not JSON.'),
    429: errorReplySchema.describe('The server is busy or the rate limit is used up. See Retry-After.'),
    503: errorReplySchema.describe('The server is starting, stopping or failed. See Retry-After.'),
  },
};

interface Options {
  /** Throws the refusal that fits while there is no engine to answer. */
  readyEngine: () => Engine;
  maxPhotoMb: number;
}

export const recognizeRoute: FastifyPluginCallbackZod<Options> = (app, { readyEngine, maxPhotoMb }, done) => {
  const limits = createUploadLimits(maxPhotoMb);

  // Before the body is read, so that a refusal under load costs next to nothing.
  app.addHook('preParsing', (request, reply, upload, next) => {
    if (readyEngine().pool.isFull) throw busy();
    next(null, limits.meter(request, reply, upload));
  });

  // The meter refuses first, in our own words.
  app.post('/v1/recognize', { schema, bodyLimit: limits.maxBodyBytes * 2 }, (request, reply) => {
    const { imageBase64, ...context } = request.body;
    const image = bytesOf(imageBase64);
    if (image.length > maxPhotoMb * 1e6) throw tooLarge(maxPhotoMb);
    return readyEngine().recognize(image, context, whenClientLeaves(reply));
  });
  done();
};

function bytesOf(imageBase64: string) {
  const base64 = imageBase64.replace(/^data:[^,]{0,100},/, '');
  if (/[^\w+/=\s-]/.test(base64)) throw new Refusal('invalid-request', 'imageBase64 is not base64 text.');
  return Buffer.from(base64, 'base64');
}

function whenClientLeaves({ raw: response }: FastifyReply) {
  const left = new AbortController();
  if (response.destroyed) left.abort();
  response.once('close', () => response.writableFinished || left.abort());
  return left.signal;
}
