import { log, messageOf } from '../log.ts';
import type { Settings } from '../settings.ts';
import { reportProgress } from './download-progress.ts';
import { ensureModelFiles } from './download.ts';
import { OCR_FILES } from './ocr/files.ts';
import { SIGLIP_FILES } from './siglip/files.ts';

type ModelSettings = Pick<Settings, 'MODEL_FOLDER' | 'OCR_MODEL_FOLDER' | 'HF_ENDPOINT'>;

const optionsFor = (settings: ModelSettings) => ({
  folder: settings.MODEL_FOLDER,
  hubUrl: settings.HF_ENDPOINT,
  onProgress: reportProgress(),
});

export const fetchRequiredModels = (settings: ModelSettings) =>
  ensureModelFiles(SIGLIP_FILES, optionsFor(settings));

/** Never fails: plates and barcodes are recognised without these. */
export async function fetchOptionalModels(settings: ModelSettings, signal?: AbortSignal) {
  if (settings.OCR_MODEL_FOLDER) return;
  try {
    await ensureModelFiles(OCR_FILES, { ...optionsFor(settings), signal });
  } catch (error) {
    log(
      `Nutrition labels will not be read. ${messageOf(error)}. Restart to try again, or set OCR_MODEL_FOLDER.`,
    );
  }
}
