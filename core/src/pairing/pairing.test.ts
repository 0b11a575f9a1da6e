import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readPairingLink, toPairingLink } from './pairing-link.ts';
import { serverAddressSchema, serverConnectionSchema } from './server-connection.ts';

function check(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error ? error.issues[0].message : data;
}

describe('a typed server address', () => {
  it.each([
    ['192.168.1.20:8787', 'http://192.168.1.20:8787'],
    [' HTTP://10.0.0.5:8787/ ', 'http://10.0.0.5:8787'],
    ['localhost:8787', 'http://localhost:8787'],
    ['Kitchen.local:8787', 'http://kitchen.local:8787'],
    ['http://172.31.255.1', 'http://172.31.255.1'],
    ['http://100.101.102.103', 'http://100.101.102.103'],
    ['http://[fd12::1]:8787', 'http://[fd12::1]:8787'],
    ['food.example.org', 'https://food.example.org'],
    ['https://example.org/food/?x=1#y', 'https://example.org/food'],
  ])('%s is %s', (typed, url) => expect(check(serverAddressSchema, typed)).toBe(url));

  it.each([
    'http://example.org',
    'http://172.32.0.1',
    'http://203.0.113.9',
    'http://3405803785',
    'http://[::ffff:203.0.113.9]',
    'http://[2001:db8::1]',
    'http://192.168.1.20.example.org',
    'http://localhost.example.org',
    'http://notlocal',
  ])('%s needs HTTPS', (typed) => expect(check(serverAddressSchema, typed)).toBe('needsHttps'));

  it.each([
    '',
    'my server',
    'ftp://10.0.0.1',
    'javascript:alert(1)',
    'http://',
    '10.0.0.1:99999',
    'http://10.0.0.1@example.org',
  ])('"%s" is no address', (typed) => expect(check(serverAddressSchema, typed)).toBe('invalidAddress'));

  it('is unchanged by a second check, so a stored address always opens', () => {
    fc.assert(
      fc.property(fc.oneof(fc.webUrl(), fc.ipV4(), fc.domain(), fc.string()), (typed) => {
        const url = serverAddressSchema.safeParse(typed).data;
        if (url) expect(serverAddressSchema.parse(url)).toBe(url);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('a token', () => {
  const url = 'https://example.org';

  it('is trimmed, and absent when blank', () => {
    expect(check(serverConnectionSchema, { url, token: ' abc\n' })).toEqual({ url, token: 'abc' });
    expect(check(serverConnectionSchema, { url, token: ' ' })).toEqual({ url });
  });

  it('cannot break out of its header', () => {
    expect(check(serverConnectionSchema, { url, token: 'a\r\nHost: b' })).toBe('invalidToken');
  });
});

describe('a pairing link', () => {
  it('carries any valid token unchanged', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[!-~]{1,64}$/), (token) => {
        const connection = { url: 'http://192.168.1.20:8787', token };
        expect(readPairingLink(toPairingLink(connection))).toEqual(connection);
      }),
      { seed: 1 },
    );
  });

  it('is told from other QR codes', () => {
    expect(readPairingLink('https://example.org/pair?url=x')).toBeUndefined();
  });
});
