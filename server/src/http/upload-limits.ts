import { type Readable, Transform } from 'node:stream';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';
import { busy } from '../workers/pool.ts';

/** Room for line breaks in the base64 and for the other fields. */
const WRAPPING = 1.03;
const LARGEST_UPLOADS_AT_ONCE = 4;

export const tooLarge = (maxPhotoMb: number) =>
  new Refusal('too-large', `The photo is larger than ${maxPhotoMb} MB. Send a smaller one.`);

/**
 * Bounds one request's bytes, and the bytes of all unanswered requests together. The total counts bytes as
 * they arrive, so a slow phone, or a client that announces much and sends nothing, holds no one else's place.
 */
export function createUploadLimits(maxPhotoMb: number) {
  const maxBodyBytes = Math.ceil(((maxPhotoMb * 1e6 * 4) / 3) * WRAPPING);
  let heldBytes = 0;

  function meter(request: FastifyRequest, reply: FastifyReply, upload: Readable) {
    if (Number(request.headers['content-length']) > maxBodyBytes) throw tooLarge(maxPhotoMb);

    let ownBytes = 0;
    const metered = new Transform({
      transform(chunk: Buffer, _encoding, next) {
        ownBytes += chunk.length;
        heldBytes += chunk.length;
        if (ownBytes > maxBodyBytes) next(tooLarge(maxPhotoMb));
        else if (heldBytes > maxBodyBytes * LARGEST_UPLOADS_AT_ONCE) next(busy());
        else next(null, chunk);
      },
    });
    // The JSON parser reports these, but is not listening when the content type was refused.
    metered.on('error', () => undefined);
    reply.raw.once('close', () => {
      metered.destroy(new Error('The request ended early.'));
      heldBytes -= ownBytes;
    });
    return upload.pipe(metered);
  }

  return { maxBodyBytes, meter };
}
