import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import sharp from 'sharp';
import { formatOf } from '../decode/image-format.ts';
import { logFailure } from '../log.ts';
import { Refusal } from '../refusal.ts';
import type { Job, Outcome } from './job.ts';
import type { PhotoContext, PhotoReader } from './photo-reader.ts';

export interface PoolOptions {
  /** A module whose default export is made by `jobHandlerFor`. */
  workerFile: URL;
  workerData: unknown;
  workers: number;
  /** How many photos may wait for a worker. */
  queue: number;
  maxMegapixels: number;
  /**
   * A worker still on one photo after this long is taken for stuck, and replaced. It is far beyond any slow
   * photo, because onnxruntime aborts the process if a run returns into a thread that was ended.
   */
  stuckAfterMs?: number;
}

export const busy = () => new Refusal('busy', 'The server is busy. Try again in a moment.', 2);

/** Worker threads behind a bounded queue. A worker that crashes or sticks is replaced. */
export class WorkerPool implements PhotoReader {
  readonly #options: PoolOptions;
  readonly #threads: Piscina<Job, Outcome>;
  // Piscina cancels a started job by ending its thread, which would cost a model load each time a user
  // taps Cancel. So photos wait in a queue of our own, and only waiting ones are dropped.
  readonly #queue: PQueue;
  #workersLost = 0;

  /** Resolves when every worker has answered a blank photo, so the first real one is as quick as any. */
  static async start(options: PoolOptions) {
    const pool = new WorkerPool(options);
    try {
      const job = await blankJob();
      await Promise.all(Array.from({ length: options.workers }, () => pool.#threads.run(job)));
      return pool;
    } catch (error) {
      await pool.close();
      throw error;
    }
  }

  private constructor(options: PoolOptions) {
    this.#options = options;
    this.#queue = new PQueue({ concurrency: options.workers });
    this.#threads = new Piscina({
      filename: options.workerFile.href,
      workerData: options.workerData,
      minThreads: options.workers,
      maxThreads: options.workers,
      // With atomics an idle worker's event loop stands still, and the last photo would not be collected.
      atomics: 'disabled',
    });
    this.#threads.on('error', (error) => logFailure('A worker stopped', error));
    this.#threads.on('workerDestroy', () => this.#workersLost++);
  }

  get load() {
    return {
      workers: this.#threads.threads.length,
      running: this.#queue.pending,
      waiting: this.#queue.size,
      workersLost: this.#workersLost,
    };
  }

  get isFull() {
    return this.#queue.pending + this.#queue.size >= this.#options.workers + this.#options.queue;
  }

  async recognize(image: Uint8Array, context: PhotoContext, signal?: AbortSignal) {
    // A file of the wrong kind is refused without waiting for a worker.
    formatOf(image);
    signal?.throwIfAborted();
    if (this.isFull) throw busy();

    const waiting = new AbortController();
    const leaveQueue = () => waiting.abort(signal?.reason);
    signal?.addEventListener('abort', leaveQueue);
    const outcome = await this.#queue.add(
      () => {
        signal?.removeEventListener('abort', leaveQueue);
        return this.#run({ image, context, maxMegapixels: this.#options.maxMegapixels });
      },
      { signal: waiting.signal },
    );
    if ('refusal' in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal.message);
    return outcome.result;
  }

  /** Lets started photos finish: ending a thread inside native code can take the process with it. */
  async close() {
    await this.#queue.onIdle();
    await this.#threads.close();
  }

  async #run(job: Job) {
    const stuck = new AbortController();
    const timer = setTimeout(() => stuck.abort(), this.#options.stuckAfterMs ?? 120_000);
    try {
      return await this.#threads.run(job, { signal: stuck.signal });
    } finally {
      clearTimeout(timer);
    }
  }
}

async function blankJob(): Promise<Job> {
  const blank = sharp({ create: { width: 256, height: 256, channels: 3, background: 'grey' } });
  const context = { eatenAt: '2026-01-01T12:00:00Z', locale: 'en' };
  return { image: await blank.jpeg().toBuffer(), context, maxMegapixels: 1 };
}
