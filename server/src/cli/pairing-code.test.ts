import { readFileSync } from 'node:fs';
import { stripVTControlCharacters } from 'node:util';
import { readPairingLink } from '@tracker/core/pairing/pairing-link';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { lanAddresses, pairingInstructions } from './pairing-code.ts';

/** The block characters as a terminal shows them: black ink on white, two modules a line. */
function screenshotOf(text) {
  const lines = stripVTControlCharacters(text)
    .split('\n')
    .filter((line) => /[█▀▄]/.test(line));
  const width = Math.max(...lines.map((line) => line.length));
  const rows = lines.flatMap((line) =>
    ['█▀', '█▄'].map((ink) => [...line.padEnd(width)].map((cell) => (ink.includes(cell) ? 0 : 255))),
  );
  return sharp(Uint8Array.from(rows.flat()), { raw: { width, height: rows.length, channels: 1 } })
    .resize({ width: width * 6, kernel: 'nearest' })
    .png()
    .toBuffer();
}

describe('pairing', () => {
  it('prints a QR code that scans to the address and the token', async () => {
    const connection = { url: 'http://192.168.1.20:8787', token: 'Zm9v-_bar+baz&qux=1' };
    const wasmBinary = readFileSync(new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')));
    prepareZXingModule({ overrides: { wasmBinary } });

    const [code] = await readBarcodes(await screenshotOf(await pairingInstructions(connection)));
    expect(readPairingLink(code.text)).toEqual(connection);
  });

  it('offers the Wi-Fi address before virtual ones, and never a public one', () => {
    const adapter = (address, family = 'IPv4') => [{ address, family }];
    expect(
      lanAddresses({
        lo: adapter('127.0.0.1'),
        docker0: adapter('172.17.0.1'),
        tailscale0: adapter('100.101.102.103'),
        eth0: adapter('203.0.113.9'),
        wlan0: [...adapter('fd00::1', 'IPv6'), ...adapter('192.168.1.20')],
      }),
    ).toEqual(['192.168.1.20', '172.17.0.1', '100.101.102.103']);
  });
});
