import { z } from 'zod';
import { gramsSchema, nameSchema } from '../meals/meal-item.ts';
import { mealTypeSchema, timeOfDaySchema } from '../meals/meal-time.ts';
import { NUTRIENT_KEYS, per100gSchema } from '../nutrition/nutrients.ts';
import { timestampSchema } from '../time/local-time.ts';

export const MAX_HINT_LENGTH = 200;

export const recognitionRequestSchema = z.object({
  imageBase64: z.string().min(1),
  eatenAt: timestampSchema,
  locale: z.string().max(64),
  hint: z.string().max(MAX_HINT_LENGTH).optional(),
});
export type RecognitionRequest = z.infer<typeof recognitionRequestSchema>;

/** `vector` is base64 int8. Fingerprints of different models cannot be compared. */
export const fingerprintSchema = z.object({ model: z.string(), vector: z.base64() });
export type Fingerprint = z.infer<typeof fingerprintSchema>;

export const candidateSchema = z.object({
  name: nameSchema,
  /** For a label, one serving. */
  grams: gramsSchema,
  /** Present on drinks. */
  volumeMl: z.number().positive().optional(),
  per100g: per100gSchema.optional(),
  foodRef: z.string().optional(),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const recognizedItemSchema = candidateSchema.extend({
  confidence: z.number().min(0).max(1),
  alternatives: z.array(candidateSchema).default([]),
  /** Values read from a label that the user should check against the print; `grams` is the serving. */
  doubtful: z.array(z.enum([...NUTRIENT_KEYS, 'grams'])).optional(),
  /** For a label, what its values were printed for. */
  printedPer: z.enum(['100', 'serving']).optional(),
});
export type RecognizedItem = z.infer<typeof recognizedItemSchema>;

export const recognitionResultSchema = z.object({
  kind: z.enum(['food', 'label', 'barcode', 'no-food']),
  /** Empty when there is nothing to name. */
  name: z.string(),
  mealType: mealTypeSchema,
  timeOfDay: timeOfDaySchema,
  tags: z.array(z.string()),
  barcode: z.string().optional(),
  /** The server has no OCR models, so another photo of a label would not help. */
  lacksOcr: z.boolean().optional(),
  fingerprint: fingerprintSchema,
  items: z.array(recognizedItemSchema),
});
export type RecognitionResult = z.infer<typeof recognitionResultSchema>;

export const errorReplySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;

export interface RecognitionService {
  recognize(input: RecognitionRequest, signal?: AbortSignal): Promise<RecognitionResult>;
}
