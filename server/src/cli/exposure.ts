import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { listensBeyondLoopback } from '../http/access.ts';
import { readSettings, type Settings } from '../settings.ts';

export const TOKEN_FILE = join(homedir(), '.config', 'ai-food-water-tracker', 'token');

/** The settings to serve with. Whatever lets other machines in needs a token, or an explicit waiver. */
export function servingSettings(
  environment: NodeJS.ProcessEnv,
  lan: boolean,
  tokenFile = TOKEN_FILE,
): Settings {
  const settings = readSettings(environment);
  if (lan)
    return {
      ...settings,
      LISTEN: settings.LISTEN ?? '0.0.0.0',
      TOKEN: settings.TOKEN ?? keptToken(tokenFile),
    };

  const isExposed =
    listensBeyondLoopback(settings) || settings.PUBLIC_URL || settings.ALLOWED_HOSTS.length > 0;
  if (isExposed && !settings.TOKEN && !settings.ALLOW_ANONYMOUS)
    throw new Error(
      'Other machines could reach this server. Set TOKEN, pass --lan to have one made, or set ALLOW_ANONYMOUS=true.',
    );
  return settings;
}

/** Kept between runs, so that a paired phone stays paired. */
function keptToken(file: string) {
  const kept = existsSync(file) ? readFileSync(file, 'utf8').trim() : '';
  if (kept) return readSettings({ TOKEN: kept }).TOKEN;

  const token = randomBytes(16).toString('base64url');
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  writeFileSync(file, `${token}\n`, { mode: 0o600 });
  return token;
}
