import { execa } from 'execa';
import { join } from 'node:path';

export const ROOT_FOLDER = join(import.meta.dirname, '..');
export const APP_FOLDER = join(ROOT_FOLDER, 'app');

/** Runs one of the project's tools with its output shown. Expo is kept from calling home. */
export const run = (tool: string, args: string[], cwd = ROOT_FOLDER) =>
  execa(tool, args, {
    cwd,
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
