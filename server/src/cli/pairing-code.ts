import type { NetworkInterfaceInfo } from 'node:os';
import { toPairingLink } from '@tracker/core/pairing/pairing-link';
import { addressRangeOf } from '@tracker/core/pairing/private-address';
import type { ServerConnection } from '@tracker/core/pairing/server-connection';
import { toString as drawQrCode } from 'qrcode';

const VIRTUAL_ADAPTER =
  /^(docker|br-|veth|virbr|vmnet|vboxnet|bridge|cni|podman|utun|tun|wg|zt)|virtual|vmware/i;

/** This machine's private IPv4 addresses, the one most likely to be on the phone's Wi-Fi first. */
export function lanAddresses(adapters: NodeJS.Dict<NetworkInterfaceInfo[]>) {
  return Object.entries(adapters)
    .flatMap(([name, addresses = []]) =>
      addresses.map(({ address, family }) => ({ name, address, family, range: addressRangeOf(address) })),
    )
    .filter(({ family, range }) => family === 'IPv4' && (range === 'private' || range === 'carrierGradeNat'))
    .map(({ name, address, range }) => ({
      address,
      doubt: Number(VIRTUAL_ADAPTER.test(name) || range !== 'private'),
    }))
    .sort((a, b) => a.doubt - b.doubt)
    .map(({ address }) => address);
}

export async function pairingInstructions(connection: ServerConnection) {
  return [
    'To pair a phone, scan this with its camera and confirm the address in the app:',
    await drawQrCode(toPairingLink(connection), { type: 'terminal', small: true, errorCorrectionLevel: 'L' }),
    'Or type them under Settings > Recognition server:',
    `  Address  ${connection.url}`,
    ...(connection.token ? [`  Token    ${connection.token}`] : []),
  ].join('\n');
}
