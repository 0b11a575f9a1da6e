import { z } from 'zod';
import { isPrivateHost } from './private-address.ts';

/** The messages are keys, which the app words in the user's language. */
const PROBLEMS = ['invalidAddress', 'needsHttps', 'invalidToken'] as const;
const problem = (key: (typeof PROBLEMS)[number]) => key;

function parseUrl(text: string) {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}

/** People leave the scheme out: a private host is then taken as plain HTTP, any other as HTTPS. */
function parseAddress(text: string) {
  if (/\s/.test(text)) return undefined;
  if (text.includes('://')) return parseUrl(text);
  const plain = parseUrl(`http://${text}`);
  return plain && isPrivateHost(plain.hostname) ? plain : parseUrl(`https://${text}`);
}

/** What the user typed, as a base URL with no trailing slash. Photos never cross the internet unencrypted. */
export const serverAddressSchema = z
  .string()
  .trim()
  .max(300, problem('invalidAddress'))
  .transform((text, context) => {
    const url = parseAddress(text);
    // A user name is refused since "http://192.168.1.2@example.com" reads like another host than it is.
    if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
      context.addIssue(problem('invalidAddress'));
    else if (url.protocol === 'http:' && !isPrivateHost(url.hostname))
      context.addIssue(problem('needsHttps'));
    else return url.origin + url.pathname.replace(/\/+$/, '');
    return z.NEVER;
  });

/** Printable ASCII with no space, so that it is always a valid header value. */
export const TOKEN_PATTERN = /^[!-~]{1,256}$/;

export const serverConnectionSchema = z.object({
  url: serverAddressSchema,
  token: z
    .string()
    .trim()
    .refine((token) => token === '' || TOKEN_PATTERN.test(token), problem('invalidToken'))
    .transform((token) => token || undefined)
    .optional(),
});
export type ServerConnection = z.infer<typeof serverConnectionSchema>;

/** The problem behind a message of these schemas; a value that is not even text counts as a bad address. */
export const problemOf = (message: string | undefined) =>
  PROBLEMS.find((key) => key === message) ?? 'invalidAddress';
