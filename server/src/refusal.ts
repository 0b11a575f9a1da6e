import type { ErrorReply } from '@tracker/core/recognition/contract';

export const REFUSAL_STATUS = {
  'invalid-request': 400,
  'damaged-image': 400,
  unauthorized: 401,
  forbidden: 403,
  'not-found': 404,
  'too-large': 413,
  'unsupported-image': 415,
  'unsupported-type': 415,
  'rate-limited': 429,
  busy: 429,
  starting: 503,
  unavailable: 503,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** A request the server will not answer, with a sentence that is safe to show and never quotes the request. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly retryAfterSeconds?: number;

  constructor(code: RefusalCode, message: string, retryAfterSeconds?: number) {
    super(message);
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toReply() {
    return { code: this.code, message: this.message } satisfies ErrorReply;
  }
}
