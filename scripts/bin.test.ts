import { cpSync, mkdirSync, realpathSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { execa } from 'execa';
import { describe, expect, it } from 'vitest';
import { temporaryFolder } from '../server/src/testing/test-server.ts';

// Reports what it was asked to run, in place of a set-up that takes minutes.
const LAUNCHER = `import { existsSync } from 'node:fs';
console.log(JSON.stringify({
  args: process.argv.slice(2),
  hasLockfile: existsSync(new URL('../package-lock.json', import.meta.url)),
  workspace: process.env.npm_config_workspace,
}));`;

function installRelease() {
  const home = realpathSync(temporaryFolder());
  const installed = join(home, 'node_modules', 'tracker');
  const files = {
    'package.json': '{"type":"module"}',
    'scripts/launch.js': LAUNCHER,
    'dist/lockfile.json': '{}',
    'dist/release-id': '1.0.0-abc',
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(installed, name)), { recursive: true });
    writeFileSync(join(installed, name), content);
  }
  const bin = join(installed, 'scripts', 'bin.js');
  cpSync(join(import.meta.dirname, 'bin.js'), bin);

  const env = { HOME: home, USERPROFILE: home };
  const run = async (...args) => JSON.parse((await execa(process.execPath, [bin, ...args], { env })).stdout);
  return { run, copy: join(home, '.cache', 'ai-food-water-tracker', 'releases', '1.0.0-abc') };
}

describe('the installed command', () => {
  it('serves the built app from a copy outside node_modules, with the lockfile and only the server’s packages', async () => {
    const { run, copy } = installRelease();
    const serve = ['server/src/cli/main.ts', 'serve', '--web', join(copy, 'dist', 'web')];
    expect(await run()).toEqual({ args: serve, hasLockfile: true, workspace: 'server' });
    expect((await run('--lan')).args).toEqual([...serve, '--lan']);
    expect((await run('serve', '--lan')).args).toEqual([...serve, '--lan']);
    expect((await run('recognize', 'my lunch.jpg')).args).toEqual([serve[0], 'recognize', 'my lunch.jpg']);
  });
});
