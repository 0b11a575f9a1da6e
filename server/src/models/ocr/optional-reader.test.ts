import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { OCR_FILES } from './files.ts';
import { optionalTextReader } from './optional-reader.ts';

test('missing or damaged models are each reported once, and fail no request', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'ocr-'));
  const said = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const reader = optionalTextReader(folder, 1);

  expect([await reader(), await reader()]).toEqual([undefined, undefined]);
  for (const { saveAs } of OCR_FILES)
    writeFileSync(join(folder, saveAs), 'PostProcess: { character_dict: [a] }');
  expect([await reader(), await reader()]).toEqual([undefined, undefined]);
  expect(said.mock.calls.flat()).toEqual([
    expect.stringContaining('does not hold pp-ocrv6-small-det.onnx'),
    expect.stringContaining('cannot be loaded'),
  ]);
});
