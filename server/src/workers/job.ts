import type { RecognitionResult } from '@tracker/core/recognition/contract';
import { decodePhoto } from '../decode/decode-photo.ts';
import type { Photo } from '../recognition/photo.ts';
import { Refusal } from '../refusal.ts';
import type { PhotoContext } from './photo-reader.ts';

export interface Job {
  image: Uint8Array;
  context: PhotoContext;
  maxMegapixels: number;
}

/** A refusal travels as a value, since an error loses its class between threads. */
export type Outcome = { result: RecognitionResult } | { refusal: ReturnType<Refusal['toReply']> };

interface PixelRecognizer {
  recognize(photo: Photo, context: PhotoContext): Promise<RecognitionResult>;
}

/** What a worker thread does with each job. */
export function jobHandlerFor(recognizer: PixelRecognizer) {
  // libheif prints what it finds wrong with a file, and nothing of a photo may reach the log or `--json`.
  console.log = () => undefined;

  return async ({ image, context, maxMegapixels }: Job): Promise<Outcome> => {
    try {
      return { result: await recognizer.recognize(await decodePhoto(image, maxMegapixels), context) };
    } catch (error) {
      if (error instanceof Refusal) return { refusal: error.toReply() };
      throw error;
    }
  };
}
