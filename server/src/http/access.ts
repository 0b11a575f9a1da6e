import { hash, timingSafeEqual } from 'node:crypto';
import { isLoopbackHost, isPrivateHost } from '@tracker/core/pairing/private-address';
import type { IncomingHttpHeaders } from 'node:http';
import { Refusal } from '../refusal.ts';
import type { Settings } from '../settings.ts';

type Access = Pick<Settings, 'LISTEN' | 'PUBLIC_URL' | 'ALLOWED_HOSTS' | 'ALLOWED_ORIGINS' | 'TOKEN'>;

export const listensBeyondLoopback = ({ LISTEN }: Access) => LISTEN !== undefined && !isLoopbackHost(LISTEN);

/**
 * Any web page can make a browser call a local port, directly or by pointing its own name at it (DNS
 * rebinding). The first shows in Origin and the second in Host.
 */
export function checkCaller({ host = '', origin }: IncomingHttpHeaders, access: Access) {
  const addressed = /^[\w.:[\]-]+$/.test(host) ? URL.parse(`http://${host}`) : null;
  if (!addressed || !isOwnHost(addressed.hostname, access))
    throw new Refusal('forbidden', 'This server does not answer to that host name. See ALLOWED_HOSTS.');
  if (origin !== undefined && !isOwnOrigin(origin, addressed.host, access))
    throw new Refusal('forbidden', 'Pages from other sites may not use this server. See ALLOWED_ORIGINS.');
}

const isOwnHost = (hostname: string, access: Access) =>
  (listensBeyondLoopback(access) ? isPrivateHost(hostname) : isLoopbackHost(hostname)) ||
  access.ALLOWED_HOSTS.includes(hostname) ||
  URL.parse(access.PUBLIC_URL ?? '')?.hostname === hostname;

const isOwnOrigin = (origin: string, host: string, access: Access) =>
  URL.parse(origin)?.host === host ||
  access.ALLOWED_ORIGINS.includes(origin) ||
  URL.parse(access.PUBLIC_URL ?? '')?.origin === origin;

export function checkToken({ authorization = '' }: IncomingHttpHeaders, { TOKEN }: Access) {
  if (TOKEN === undefined) return;
  const offered = /^Bearer +(.*)$/i.exec(authorization)?.[1] ?? '';
  if (!timingSafeEqual(hash('sha256', offered, 'buffer'), hash('sha256', TOKEN, 'buffer')))
    throw new Refusal('unauthorized', 'This server needs its access token. Pair the app with it again.');
}
