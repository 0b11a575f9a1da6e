import type { Settings } from '../settings.ts';
import type { PhotoReader } from './photo-reader.ts';
import { WorkerPool } from './pool.ts';
import { validReply } from './valid-reply.ts';
import type { WorkerData } from './worker.ts';

export interface Engine extends PhotoReader {
  pool: WorkerPool;
}

/** Loads the models, which must be in their folder already. Every reply is valid by the wire contract. */
export async function startEngine(
  settings: Settings,
  workerFile = new URL('worker.ts', import.meta.url),
): Promise<Engine> {
  // onnxruntime otherwise stores a device id and reports its use to Microsoft. Native code sees only what
  // the main thread sets, so this cannot be left to the worker.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const pool = await WorkerPool.start({
    workerFile,
    workerData: {
      modelFolder: settings.MODEL_FOLDER,
      ocrFolder: settings.OCR_MODEL_FOLDER,
      threads: settings.THREADS,
    } satisfies WorkerData,
    workers: settings.WORKERS,
    queue: settings.QUEUE,
    maxMegapixels: settings.MAX_MEGAPIXELS,
  });
  const reader = await withSecondEngine(pool, settings);
  return { pool, recognize: async (...job) => validReply(await reader.recognize(...job)) };
}

async function withSecondEngine(pool: PhotoReader, settings: Settings) {
  const { VLM_URL: url, VLM_MODEL: model, VLM_API_KEY: apiKey, VLM_TIMEOUT_MS: timeoutMs } = settings;
  if (!url) return pool;
  // Imported late, since it brings the food catalogue into the main thread.
  const { withVisionLanguageModel } = await import('../recognition/vlm/vlm-recognizer.ts');
  return withVisionLanguageModel(pool, { url, model, apiKey, timeoutMs });
}
