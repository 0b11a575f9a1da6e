import { describe, expect, it, onTestFinished } from 'vitest';
import { plainImage, SCRIPTED_WORKER } from '../testing/test-server.ts';
import { poolSizeFor } from './pool-size.ts';
import { WorkerPool } from './pool.ts';

const OPTIONS = { workerFile: SCRIPTED_WORKER, workerData: {}, workers: 1, queue: 1, maxMegapixels: 1 };
const CONTEXT = { eatenAt: '2027-01-06T12:00:00Z', locale: 'en' };

describe('WorkerPool', () => {
  it('replaces a worker that is stuck', async () => {
    const options = { ...OPTIONS, stuckAfterMs: 200 };
    const pool = await WorkerPool.start(options);
    onTestFinished(() => pool.close());
    const photo = await plainImage().jpeg().toBuffer();

    await expect(pool.recognize(photo, { ...CONTEXT, hint: 'stick' })).rejects.toThrow('aborted');
    options.stuckAfterMs = 60_000;
    expect((await pool.recognize(photo, CONTEXT)).name).toBe('64x48');
  });

  it('fails to start with the cause when its worker cannot load', async () => {
    const workerFile = new URL('no-such-worker.ts', import.meta.url);
    await expect(WorkerPool.start({ ...OPTIONS, workerFile })).rejects.toThrow('no-such-worker');
  });
});

describe('poolSizeFor', () => {
  it.each([
    [1, 1, {}, 1, 1],
    [2, 8, {}, 1, 2],
    [4, 16, {}, 1, 4],
    [6, 16, {}, 2, 3],
    [16, 64, {}, 4, 4],
    [16, 4, {}, 2, 4],
    [4, 16, { threads: 1 }, 4, 1],
    [4, 16, { workers: 2 }, 2, 2],
    [2, 16, { workers: 8, threads: 3 }, 8, 3],
  ])('gives %i cores and %i GiB with %o %i workers of %i threads', (cores, gib, chosen, workers, threads) => {
    expect(poolSizeFor({ cores, memoryBytes: gib * 2 ** 30 }, chosen)).toEqual({ workers, threads });
  });
});
