import type { ServerConnection } from './server-connection.ts';

const PREFIX = 'aifoodtracker://pair?';

export const toPairingLink = ({ url, token }: ServerConnection) =>
  PREFIX + new URLSearchParams(token ? { url, token } : { url }).toString();

/** The link's values as they stand, or undefined for any other text. They are a stranger's until checked. */
export function readPairingLink(text: string) {
  const link = text.trim();
  if (!link.startsWith(PREFIX)) return undefined;
  const query = new URLSearchParams(link.slice(PREFIX.length));
  return { url: query.get('url') ?? '', token: query.get('token') ?? '' };
}
