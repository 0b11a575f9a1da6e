// Every check, quickest first. Name some to run only those: npm test -- types unit
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import which from 'which';
import { testOcrFolder } from '../server/src/models/ocr/testing/test-models.ts';
import { checkPhoneProjects } from './check-phone-projects.ts';
import { APP_FOLDER, run } from './run.ts';

async function checkPhoneBundles() {
  const folder = await mkdtemp(join(tmpdir(), 'phone-bundles-'));
  // Hermes has no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await run(
    'expo',
    ['export', '-p', 'ios', '-p', 'android', '--output-dir', folder, ...bytecode],
    APP_FOLDER,
  );
  await rm(folder, { recursive: true });
}

async function checkInBrowser() {
  if (!process.env.CHROMIUM && !which.sync('chromium', { nothrow: true })) {
    throw new Error('Install Chromium, or set CHROMIUM to the path of Chrome or Chromium.');
  }
  process.env.OCR_MODEL_FOLDER ??= await testOcrFolder();
  await run('playwright', ['test']);
}

const CHECKS: Record<string, () => Promise<unknown>> = {
  format: () => run('prettier', ['--check', '--log-level', 'warn', '.']),
  lint: () => run('eslint', ['--max-warnings', '0', '.']),
  types: async () => {
    for (const project of ['.', 'app', 'bench']) await run('tsc', ['-p', project]);
  },
  imports: () => run('depcruise', ['app/src', 'core/src', 'server/src']),
  unit: () => run('vitest', ['run']),
  screens: () => run('jest', [], APP_FOLDER),
  bundles: checkPhoneBundles,
  prebuild: checkPhoneProjects,
  browser: checkInBrowser,
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
const failed: string[] = [];
for (const name of chosen) {
  console.log(`\n== ${name}`);
  try {
    const check = CHECKS[name];
    if (!check) throw new Error(`No such check. There are: ${Object.keys(CHECKS).join(', ')}`);
    await check();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    failed.push(name);
  }
}
if (failed.length > 0) console.error(`\nFailed: ${failed.join(', ')}`);
console.log(`\nchecks: ${chosen.length - failed.length} passed, ${failed.length} failed`);
process.exitCode = failed.length > 0 ? 1 : 0;
