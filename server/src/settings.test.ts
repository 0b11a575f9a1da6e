import { describe, expect, it } from 'vitest';
import { readSettings } from './settings.ts';

describe('readSettings', () => {
  it('takes empty variables as unset, and ignores HOST', () => {
    const settings = readSettings(
      { PORT: '', TOKEN: ' ', HOST: '0.0.0.0' },
      { cores: 8, memoryBytes: 2 ** 34 },
    );
    expect(settings).toMatchObject({
      PORT: 8787,
      TOKEN: undefined,
      LISTEN: undefined,
      WORKERS: 2,
      QUEUE: 32,
    });
  });

  it('names every wrong setting and what it should be, without quoting a secret', () => {
    expect(() =>
      readSettings({ PORT: 'eighty', WORKERS: '0', TOKEN: 'hunter2', ALLOWED_ORIGINS: '*' }),
    ).toThrow(
      new Error(
        [
          'PORT must be a whole number from 0 to 65535.',
          'TOKEN must be at least 16 characters long.',
          'ALLOWED_ORIGINS must be an address that starts with http:// or https://.',
          'WORKERS must be a whole number from 1 to 256.',
        ].join('\n'),
      ),
    );
  });
});
