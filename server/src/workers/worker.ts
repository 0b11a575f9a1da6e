import { workerData } from 'piscina';
import { createRecognizer } from '../recognition/recognizer.ts';
import { jobHandlerFor } from './job.ts';

export type WorkerData = Parameters<typeof createRecognizer>[0];

export default jobHandlerFor(await createRecognizer(workerData as WorkerData));
