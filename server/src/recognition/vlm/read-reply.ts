import { gramsSchema, nameSchema } from '@tracker/core/meals/meal-item';
import { parseDecimal } from '@tracker/core/text/decimal';
import { z } from 'zod';
import { MAX_ITEMS } from './prompt.ts';
import { VlmFailure } from './vlm-failure.ts';

const writtenGrams = z
  .string()
  .transform((text) => parseDecimal(text.replace(/^~|\s*(g|grams?)$/gi, ''), '.'));

const sightingSchema = z.object({
  name: nameSchema,
  plainName: nameSchema.optional().catch(undefined),
  grams: z.union([z.number(), writtenGrams]).pipe(gramsSchema),
});
/** One food that the model says it saw. */
export type Sighting = z.infer<typeof sightingSchema>;

const THINKING = /<think>[\s\S]*?(<\/think>|$)/g;
const FLAT_OBJECT = /\{[^{}]*\}/g;

function sightingIn(json: string) {
  try {
    return [sightingSchema.parse(JSON.parse(json))];
  } catch {
    // An odd item costs only itself.
    return [];
  }
}

const countOf = (text: string, character: string) => text.split(character).length - 1;

/**
 * Picks the items out one by one, so fences, prose and a wrong wrapper do no harm. A list that was cut off
 * is refused: the foods it never reached would be missing from the meal without a sign.
 */
export function readReply(reply: string): Sighting[] {
  const text = reply.replace(THINKING, '');
  if (countOf(text, '[') > countOf(text, ']')) throw new VlmFailure('its reply was cut off');
  const sightings = (text.match(FLAT_OBJECT) ?? []).flatMap(sightingIn).slice(0, MAX_ITEMS);
  if (sightings.length === 0) throw new VlmFailure('its reply listed no food');
  return sightings;
}
