import { finished } from 'node:stream/promises';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { logFailure } from '../log.ts';
import { Refusal, REFUSAL_STATUS } from '../refusal.ts';

/** Every error leaves as `{code, message}`, and none quotes the request. */
export async function sendError(error: FastifyError | Refusal, request: FastifyRequest, reply: FastifyReply) {
  // Nobody is listening, and the error is only the cancellation.
  if (reply.raw.destroyed) return reply.hijack();

  const refusal = error instanceof Refusal ? error : toRefusal(error);
  await discardUpload(request, reply);
  if (refusal.retryAfterSeconds) reply.header('retry-after', refusal.retryAfterSeconds);
  if (refusal.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  return reply.code(REFUSAL_STATUS[refusal.code]).send(refusal.toReply());
}

function toRefusal(error: FastifyError) {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const problems = error.validation.map(
      (issue) => `${issue.instancePath.slice(1) || 'body'}: ${issue.message}`,
    );
    return new Refusal('invalid-request', `The request is not valid. ${problems.join('. ')}.`);
  }
  if (error.statusCode === 415)
    return new Refusal('unsupported-type', 'Send JSON, with the header Content-Type: application/json.');
  if (error.code?.startsWith('FST_ERR_CTP_'))
    return new Refusal('invalid-request', 'The request body is not valid JSON.');
  if (error.statusCode && error.statusCode < 500)
    return new Refusal('invalid-request', 'The request could not be understood.');

  logFailure('A request failed', error);
  return new Refusal('unavailable', 'The server could not read this photo. Try again.', 1);
}

/**
 * Closing a connection under a client that is still sending resets it, and the client never sees the reason.
 * So the rest of the upload is thrown away: after the reply, or before it if the client asked for a close.
 */
async function discardUpload({ raw: upload }: FastifyRequest, reply: FastifyReply) {
  reply.removeHeader('connection');
  upload.unpipe().resume();
  if (reply.raw.shouldKeepAlive === false) await finished(upload).catch(() => undefined);
}
