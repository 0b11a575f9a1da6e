import { tagsOf } from '@tracker/core/foods/tags';
import { mealTypeAt, timeOfDayAt } from '@tracker/core/meals/meal-time';
import type { RecognitionRequest, RecognitionResult } from '@tracker/core/recognition/contract';
import type { Photo } from './photo.ts';
import { createPlateRecognizer } from './plate/plate-recognizer.ts';

export interface RecognizerSettings {
  modelFolder: string;
  /** Where the OCR models are, if not in `modelFolder`. */
  ocrFolder?: string;
  threads: number;
}

export interface Recognizer {
  recognize(photo: Photo, request: Omit<RecognitionRequest, 'imageBase64'>): Promise<RecognitionResult>;
}

export async function createRecognizer(settings: RecognizerSettings): Promise<Recognizer> {
  const plate = await createPlateRecognizer(settings);
  return {
    async recognize(photo, { eatenAt, hint }) {
      const found = await plate.recognize(await plate.look(photo), { hint });
      return {
        ...found,
        mealType: mealTypeAt(eatenAt),
        timeOfDay: timeOfDayAt(eatenAt),
        tags: tagsOf(found.items),
      };
    },
  };
}
