import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loseIt } from '@tracker/core/import/testing/samples';
import { afterAll, expect, it } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'preview-import-'));
afterAll(() => rmSync(folder, { recursive: true }));

function preview(content, ...options) {
  const path = join(folder, 'export.csv');
  writeFileSync(path, content);
  return spawnSync(process.execPath, [join(import.meta.dirname, 'preview-import.ts'), path, ...options], {
    encoding: 'utf8',
  });
}

it('prints the counts as JSON, and unreadable rows apart from them', () => {
  const { stdout, stderr, status } = preview(`${loseIt}Total,,,,,,1314,,,,,,,,,\n`);
  expect(JSON.parse(stdout)).toEqual({ format: 'loseit', days: 2, rows: 3, kcal: 1314, skipped: 2 });
  expect(stderr).toContain('row 6 of export.csv: “Total” is not a date');
  expect(status).toBe(0);
});

it('prints no counts that rest on a guess', () => {
  const file = 'Date;Meal;Calories\n2024-03-04;Lunch;1.050\n';
  expect(preview(file)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--decimal'),
  });
  expect(JSON.parse(preview(file, '--decimal', 'comma').stdout).kcal).toBe(1050);
});
