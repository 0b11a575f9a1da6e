import { z } from 'zod';

export const MAX_ITEMS = 8;
/** Room for `MAX_ITEMS` items, and an end to a model that repeats itself. */
export const MAX_REPLY_TOKENS = 500;

/** Servers turn this into a grammar. They need it inline, with every number and list bounded. */
export const REPLY_SCHEMA = z.toJSONSchema(
  z.object({
    items: z
      .array(
        z.object({
          name: z.string().min(2).max(60),
          plainName: z.string().min(2).max(30),
          grams: z.int().min(1).max(2000),
        }),
      )
      .max(MAX_ITEMS),
  }),
);

// A grammar only constrains the reply. The model never sees it, so the fields are explained here.
const INSTRUCTIONS = `List the foods and drinks in this photo.
Answer with JSON only: an object whose "items" is a list of objects with these fields.
"name": the food's usual English name.
"plainName": the most ordinary English name for that kind of food, in one or two words.
"grams": the total edible weight of that food in the photo, as served.
List each food once. Name a mixed dish as one food. Leave out plates, cutlery and packaging.`;

export const promptFor = (hint: string | undefined) =>
  hint?.trim()
    ? `${INSTRUCTIONS}\nThe person who ate it describes it as: ${JSON.stringify(hint)}`
    : INSTRUCTIONS;
