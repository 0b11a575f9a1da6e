import { z } from 'zod';

const WAITING = ['unreachable', 'timeout', 'no-server', 'cancelled'] as const;
const FAILING = ['busy', 'unpaired', 'refused', 'invalid-reply', 'no-food', 'no-photo'] as const;

/** Why a photo has no result yet. */
export const setbackSchema = z.enum([...WAITING, ...FAILING]);
export type Setback = z.infer<typeof setbackSchema>;

/** With no answer the photo waits as a draft; an answer that cannot be used is a failure. */
export const statusAfter = (setback: Setback) =>
  WAITING.some((waiting) => waiting === setback) ? 'draft' : 'failed';

export class RecognitionError extends Error {
  readonly setback: Setback;

  constructor(setback: Setback, options?: ErrorOptions) {
    super(`The photo was not recognised: ${setback}`, options);
    this.setback = setback;
  }
}
