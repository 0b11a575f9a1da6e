// Builds what a release holds beyond its sources. npm runs `prepare` before it packs, which includes an install
// from a git URL, but also after an ordinary install in a checkout, where there is nothing to do.
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { copyFileSync, existsSync, mkdirSync, realpathSync, unlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const { npm_command: command, npm_package_version: version, INIT_CWD: startedIn } = process.env;
const isPacking = ['pack', 'publish'].includes(command) || (command !== 'ci' && startedIn !== process.cwd());

/**
 * For `npm install --global GIT_URL`, npm links its temporary clone into the global folder by mistake, unpacks
 * through that link and deletes the clone, which leaves nothing. Putting a real folder back lets it succeed.
 */
function unlinkTemporaryClone() {
  const { npm_config_global_prefix: prefix, npm_config_cache: cache, npm_package_name: name } = process.env;
  const installed = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', name);
  const isTemporary = existsSync(cache) && process.cwd().startsWith(realpathSync(cache));
  if (!isTemporary || !existsSync(installed) || realpathSync(installed) !== process.cwd()) return;
  unlinkSync(installed);
  mkdirSync(installed);
}

if (isPacking) {
  if (process.env.npm_config_global) unlinkTemporaryClone();

  // The launcher's own `npm ci` must not inherit --global, --prefix or --dry-run.
  const inherited = /^npm_config_(global|location|prefix|local_prefix|dry_run)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !inherited.test(name)));
  const { status } = spawnSync(process.execPath, ['scripts/launch.js', 'scripts/web-bundle.ts'], {
    env: { ...env, INIT_CWD: process.cwd() },
    stdio: ['ignore', 2, 2],
  });
  if (status !== 0) process.exit(1);

  // npm never packs a file named package-lock.json.
  copyFileSync('package-lock.json', 'dist/lockfile.json');
  writeFileSync('dist/release-id', `${version}-${randomBytes(4).toString('hex')}`);
}
