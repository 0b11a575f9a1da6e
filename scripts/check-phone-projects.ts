import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_FOLDER, ROOT_FOLDER, run } from './run.ts';

/** Generates both native projects from a copy of the app's settings, and checks what they ask of the phone. */
export async function checkPhoneProjects() {
  const folder = await mkdtemp(join(tmpdir(), 'phone-projects-'));
  for (const name of ['package.json', 'app.json', 'assets', 'plugins']) {
    await cp(join(APP_FOLDER, name), join(folder, name), { recursive: true });
  }
  await symlink(join(ROOT_FOLDER, 'node_modules'), join(folder, 'node_modules'), 'junction');
  await run('expo', ['prebuild', '--no-install'], folder);
  const read = (path: string) => readFile(join(folder, path), 'utf8');

  const manifest = await read('android/app/src/main/AndroidManifest.xml');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g),
  ];
  assert.deepEqual(permissions.map(([, name]) => name).sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /TransportBackendDiscovery" tools:node="remove"/);

  const info = await read('ios/FoodWater/Info.plist');
  const purposes = [...info.matchAll(/NS(\w+)UsageDescription/g)];
  assert.deepEqual(purposes.map(([, name]) => name).sort(), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
  assert.doesNotMatch(await read('ios/FoodWater/FoodWater.entitlements'), /aps-environment/);
  assert.match(await read('ios/FoodWater/PrivacyInfo.xcprivacy'), /NSPrivacyTracking<\/key>\s*<false/);
  await rm(folder, { recursive: true });
}
