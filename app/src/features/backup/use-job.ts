import { useRef, useState } from 'react';
import type { Progress } from '../../data/backup/export';

export interface Job {
  title: string;
  percent?: number;
  cancel: () => void;
}

const CANCELLED = new Error('Cancelled');

/** Runs one long job at a time. Cancelling makes the job's next report of progress throw, which ends it. */
export function useJob() {
  const [job, setJob] = useState<Job>();
  const running = useRef(false);

  function run(title: string, work: (onProgress: Progress) => Promise<unknown>) {
    if (running.current) return Promise.resolve();
    running.current = true;
    const stop = new AbortController();
    setJob({ title, cancel: () => stop.abort() });

    function onProgress(share: number) {
      if (stop.signal.aborted) throw CANCELLED;
      const percent = Math.floor(share * 100);
      setJob((shown) => (!shown || shown.percent === percent ? shown : { ...shown, percent }));
    }

    return work(onProgress)
      .catch((error: unknown) => {
        if (error !== CANCELLED) throw error;
      })
      .finally(() => {
        running.current = false;
        setJob(undefined);
      });
  }

  return { job, run };
}
export type RunJob = ReturnType<typeof useJob>['run'];
