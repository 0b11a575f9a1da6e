import { z } from 'zod';

export const languageSchema = z.enum(['en', 'es', 'de', 'fr', 'zh']);
export type Language = z.infer<typeof languageSchema>;

/** The supported language of a locale such as `de-AT`; English for any other. */
export const languageOf = (locale: string): Language =>
  languageSchema.catch('en').parse(locale.split(/[-_]/)[0]?.toLowerCase());
