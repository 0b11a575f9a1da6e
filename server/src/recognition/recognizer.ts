import { tagsOf } from '@tracker/core/foods/tags';
import { LABEL_HINT } from '@tracker/core/labels/label-hint';
import { itemFromCandidate } from '@tracker/core/meals/item-from';
import { mealTypeAt, timeOfDayAt } from '@tracker/core/meals/meal-time';
import type { RecognitionRequest, RecognitionResult } from '@tracker/core/recognition/contract';
import { localize } from './localize.ts';
import { createGate, LOOK_OF_LABEL } from './package/gate.ts';
import { createPackageReader } from './package/package-reader.ts';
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

/** One pass of the image model tells a meal from a package. Only a package pays for OCR and barcode scans. */
export async function createRecognizer(settings: RecognizerSettings): Promise<Recognizer> {
  const plate = await createPlateRecognizer(settings);
  const lookOfPackage = createGate();
  const readPackage = createPackageReader(settings.ocrFolder ?? settings.modelFolder, settings.threads);

  return {
    async recognize(photo, { eatenAt, locale, hint }) {
      const sight = await plate.look(photo);
      const isLabel = hint === LABEL_HINT;
      const meal = await plate.recognize(sight, isLabel ? {} : { hint, locale });
      const look = isLabel ? LOOK_OF_LABEL : lookOfPackage(sight.embedding);
      const found = look
        ? await readPackage(photo, { look, hint, looks: await plate.rank(sight, Infinity) })
        : meal;
      return {
        ...found,
        ...(await localize(found, locale)),
        fingerprint: meal.fingerprint,
        mealType: mealTypeAt(eatenAt),
        timeOfDay: timeOfDayAt(eatenAt),
        tags: tagsOf(found.items.map((item) => itemFromCandidate(item, ''))),
      };
    },
  };
}
