import { z } from 'zod';

export const SERVICE_NAME = 'ai-food-water-tracker';

/** The reply to `GET /v1/status`, which proves the address, the token and that photos can be answered. */
export const serverStatusSchema = z.object({ service: z.literal(SERVICE_NAME), version: z.string() });
export type ServerStatus = z.infer<typeof serverStatusSchema>;
