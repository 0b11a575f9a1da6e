export interface Machine {
  cores: number;
  memoryBytes: number;
}

/** One photo gains little from more threads than this; further cores are better spent on further photos. */
const MAX_USEFUL_THREADS = 4;
/** Twice what a worker holds, so that the default leaves half the memory to everything else. */
const MEMORY_PER_WORKER = 2 * 2 ** 30;

/** Fills in whichever of the two was not chosen, so that workers × threads covers the cores. */
export function poolSizeFor({ cores, memoryBytes }: Machine, chosen: { workers?: number; threads?: number }) {
  const byCores = chosen.threads ? cores / chosen.threads : Math.round(cores / MAX_USEFUL_THREADS);
  const workers =
    chosen.workers ?? Math.max(1, Math.floor(Math.min(byCores, memoryBytes / MEMORY_PER_WORKER)));
  const threads = chosen.threads ?? Math.max(1, Math.min(MAX_USEFUL_THREADS, Math.floor(cores / workers)));
  return { workers, threads };
}
