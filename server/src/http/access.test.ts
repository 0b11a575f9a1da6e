import { describe, expect, it } from 'vitest';
import { readSettings } from '../settings.ts';
import { checkCaller } from './access.ts';

function isLetIn(environment, host, origin) {
  try {
    checkCaller({ host, origin }, readSettings(environment));
    return true;
  } catch (error) {
    expect(error.code).toBe('forbidden');
    return false;
  }
}

const LAN = { LISTEN: '0.0.0.0' };
const PROXIED = { PUBLIC_URL: 'https://food.example.org', ALLOWED_HOSTS: 'Recognizer, other.example' };

describe('checkCaller', () => {
  it.each([
    [{}, '127.0.0.1:8787', true],
    [{}, 'LOCALHOST:8787', true],
    [{}, '[::1]:8787', true],
    [{}, undefined, false],
    [{}, '192.168.1.20:8787', false],
    [{}, 'localhost.example.com', false],
    [{}, '127.0.0.1.example.com', false],
    [{}, 'example.com@localhost', false],
    [LAN, '192.168.1.20:8787', true],
    [LAN, 'kitchen.local:8787', true],
    [LAN, '203.0.113.9', false],
    [LAN, 'example.com', false],
    [PROXIED, 'food.example.org', true],
    [PROXIED, 'recognizer:8787', true],
    [PROXIED, 'www.food.example.org', false],
  ])('with %o, Host %s is let in: %s', (environment, host, expected) => {
    expect(isLetIn(environment, host)).toBe(expected);
  });

  it.each([
    [{}, 'http://127.0.0.1:8787', true],
    [{}, 'http://127.0.0.1:3000', false],
    [{}, 'null', false],
    [{}, 'https://example.com', false],
    [PROXIED, 'https://food.example.org', true],
    [PROXIED, 'http://food.example.org', false],
  ])('with %o, Origin %s is let in: %s', (environment, origin, expected) => {
    expect(isLetIn(environment, '127.0.0.1:8787', origin)).toBe(expected);
  });
});
