import type { RecognitionRequest, RecognitionResult } from '@tracker/core/recognition/contract';

export type PhotoContext = Omit<RecognitionRequest, 'imageBase64'>;

/** Recognises an uploaded file. Throws a `Refusal` for one it will not read, and stops waiting on `signal`. */
export interface PhotoReader {
  recognize(image: Uint8Array, context: PhotoContext, signal?: AbortSignal): Promise<RecognitionResult>;
}
