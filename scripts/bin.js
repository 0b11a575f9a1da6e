#!/usr/bin/env node
// The installed command. Plain JavaScript, since it must start on an older Node.
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, renameSync } from 'node:fs';
import { homedir } from 'node:os';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const installed = dirname(dirname(fileURLToPath(import.meta.url)));
const isCheckout = existsSync(join(installed, 'app', 'src'));

/**
 * Node runs no TypeScript under node_modules, a global folder may be read-only, and npm would install
 * dependencies unpinned and let onnxruntime fetch CUDA. So a release runs from a copy that the launcher sets up.
 */
function copyOfRelease() {
  const releases = join(homedir(), '.cache', 'ai-food-water-tracker', 'releases');
  const folder = join(releases, readFileSync(join(installed, 'dist', 'release-id'), 'utf8'));
  if (existsSync(folder)) return folder;

  mkdirSync(releases, { recursive: true });
  const unfinished = mkdtempSync(`${folder}-`);
  cpSync(installed, unfinished, { recursive: true });
  renameSync(join(unfinished, 'dist', 'lockfile.json'), join(unfinished, 'package-lock.json'));
  renameSync(unfinished, folder);
  return folder;
}

function entryFor([command, ...rest], root) {
  if (command === 'preview-import') return ['server/src/cli/preview-import.ts', ...rest];
  if (command && command !== 'serve' && !command.startsWith('-'))
    return ['server/src/cli/main.ts', command, ...rest];

  const flags = command?.startsWith('-') ? [command, ...rest] : rest;
  if (isCheckout) return ['scripts/start.ts', ...flags];
  return ['server/src/cli/main.ts', 'serve', '--web', join(root, 'dist', 'web'), ...flags];
}

const root = isCheckout ? installed : copyOfRelease();
// The web app comes built, so only the server's packages are needed.
if (!isCheckout) process.env.npm_config_workspace = 'server';
process.env.INIT_CWD = process.cwd();
process.argv.splice(2, Infinity, ...entryFor(process.argv.slice(2), root));
await import(pathToFileURL(join(root, 'scripts', 'launch.js')).href);
