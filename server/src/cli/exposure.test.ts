import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { temporaryFolder } from '../testing/test-server.ts';
import { servingSettings } from './exposure.ts';

const TOKEN = 'a-token-of-enough-length';

describe('servingSettings', () => {
  it('makes a private token for --lan once, so that phones stay paired', () => {
    const file = join(temporaryFolder(), 'config', 'token');
    const first = servingSettings({ ALLOW_ANONYMOUS: 'true' }, true, file);
    expect(first).toMatchObject({ LISTEN: '0.0.0.0', TOKEN: expect.stringMatching(/^[\w-]{22}$/) });
    expect(servingSettings({}, true, file).TOKEN).toBe(first.TOKEN);
    expect(statSync(file).mode & 0o777).toBe(0o600);
  });

  it('prefers the TOKEN setting, and then writes no file', () => {
    const file = join(temporaryFolder(), 'token');
    expect(servingSettings({ TOKEN }, true, file).TOKEN).toBe(TOKEN);
    expect(existsSync(file)).toBe(false);
  });

  it.each([
    { LISTEN: '0.0.0.0' },
    { LISTEN: '::' },
    { PUBLIC_URL: 'https://food.example' },
    { ALLOWED_HOSTS: 'food' },
  ])('refuses %o with neither a token nor a waiver', (exposed) => {
    expect(() => servingSettings(exposed, false)).toThrow('Set TOKEN');
    expect(servingSettings({ ...exposed, TOKEN }, false).TOKEN).toBe(TOKEN);
    expect(servingSettings({ ...exposed, ALLOW_ANONYMOUS: 'true' }, false).TOKEN).toBeUndefined();
  });
});
