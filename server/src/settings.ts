import { availableParallelism, totalmem } from 'node:os';
import { TOKEN_PATTERN } from '@tracker/core/pairing/server-connection';
import { z } from 'zod';
import { DEFAULT_MAX_MEGAPIXELS } from './decode/decode-photo.ts';
import { DEFAULT_HUB_URL, DEFAULT_MODEL_FOLDER } from './models/download.ts';
import { type Machine, poolSizeFor } from './workers/pool-size.ts';

const WAITING_PER_WORKER = 16;

const whole = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const httpUrl = z.url({
  protocol: /^https?$/,
  error: 'must be an address that starts with http:// or https://',
});
const origin = httpUrl.transform((url) => new URL(url).origin);
const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item))
    .default([]);

const environmentSchema = z.object({
  PORT: whole(0, 65535).default(8787),
  // Not HOST, which some shells and platforms set to the machine's name: that would open the server unasked.
  LISTEN: z.union([z.ipv4(), z.ipv6()], 'must be an IP address, such as 127.0.0.1 or 0.0.0.0').optional(),
  TOKEN: z
    .string()
    .min(16, 'must be at least 16 characters long')
    .regex(TOKEN_PATTERN, 'must be at most 256 ASCII characters, with no spaces')
    .optional(),
  ALLOW_ANONYMOUS: z.stringbool('must be true or false').default(false),
  PUBLIC_URL: httpUrl.optional(),
  ALLOWED_HOSTS: listOf(z.hostname('must be host names without a scheme or port').toLowerCase()),
  ALLOWED_ORIGINS: listOf(origin),
  OTHER_SERVERS: listOf(origin),
  TRUSTED_PROXIES: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must be IP addresses or ranges like 10.0.0.0/8'),
  ),

  WORKERS: whole(1, 256).optional(),
  THREADS: whole(1, 64).optional(),
  QUEUE: whole(0, 10_000).optional(),
  RATE_LIMIT: whole(0, 1_000_000).default(120),
  MAX_PHOTO_MB: whole(1, 200).default(30),
  MAX_MEGAPIXELS: whole(1, 250).default(DEFAULT_MAX_MEGAPIXELS),

  MODEL_FOLDER: z.string().default(DEFAULT_MODEL_FOLDER),
  OCR_MODEL_FOLDER: z.string().optional(),
  HF_ENDPOINT: httpUrl.default(DEFAULT_HUB_URL),

  VLM_URL: httpUrl.optional(),
  VLM_MODEL: z.string().optional(),
  VLM_API_KEY: z.string().optional(),
  VLM_TIMEOUT_MS: whole(100, 600_000).default(20_000),
});

export const SETTING_NAMES = environmentSchema.keyof().options;

const thisMachine = (): Machine => ({
  cores: availableParallelism(),
  memoryBytes: Math.min(totalmem(), process.constrainedMemory() || Infinity),
});

/** Reads the environment. An empty variable counts as unset, which is how Compose passes a missing one. */
export function readSettings(environment: Record<string, string | undefined>, machine = thisMachine()) {
  const given = Object.fromEntries(
    SETTING_NAMES.map((name) => [name, environment[name]?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(given);
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join('\n'));

  const { workers, threads } = poolSizeFor(machine, { workers: data.WORKERS, threads: data.THREADS });
  return { ...data, WORKERS: workers, THREADS: threads, QUEUE: data.QUEUE ?? workers * WAITING_PER_WORKER };
}
export type Settings = ReturnType<typeof readSettings>;
