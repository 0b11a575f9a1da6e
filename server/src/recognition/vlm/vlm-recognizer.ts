import { catalogueFood } from '@tracker/core/foods/catalogue';
import type { FoodLibrary } from '@tracker/core/foods/food-library';
import { loadFoodLibrary } from '@tracker/core/foods/load-food-library';
import { loadLocalNames } from '@tracker/core/foods/local-names';
import { tagsOf } from '@tracker/core/foods/tags';
import { itemFromCandidate } from '@tracker/core/meals/item-from';
import { nameOfItems } from '@tracker/core/meals/meal-name';
import type { Candidate, RecognitionResult, RecognizedItem } from '@tracker/core/recognition/contract';
import { languageOf } from '@tracker/core/settings/language';
import { decodePhoto } from '../../decode/decode-photo.ts';
import { log, logFailure } from '../../log.ts';
import type { PhotoReader } from '../../workers/photo-reader.ts';
import { imageOf } from '../photo.ts';
import { type ChatServer, createChatClient } from './chat-client.ts';
import { promptFor } from './prompt.ts';
import { readReply } from './read-reply.ts';
import { toItems } from './to-items.ts';
import { VlmFailure } from './vlm-failure.ts';

export interface VlmSettings extends ChatServer {
  /** From the arrival of a photo until the default engine's answer is sent instead. */
  timeoutMs: number;
}

/** More would only queue at the model until their deadline passed. */
export const MAX_WAITING_PHOTOS = 4;
/** After an outage or a missed deadline, photos are answered at once for this long. */
export const REST_MS = 30_000;
const MAX_EDGE = 768;

/** Labels, barcodes and branded packages are read, not estimated, so the model could only make them worse. */
const isPlate = ({ kind, items }: RecognitionResult) =>
  kind === 'food' && items.every(({ foodRef = '' }) => catalogueFood(foodRef));

/** Every server reads JPEG, and a new one carries no metadata. The default engine has checked the size. */
const jpegOf = async (image: Uint8Array) =>
  imageOf(await decodePhoto(image, Infinity))
    .resize(MAX_EDGE, MAX_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg()
    .toBuffer();

async function withItems(
  result: RecognitionResult,
  found: RecognizedItem[],
  locale: string,
): Promise<RecognitionResult> {
  const localName = await loadLocalNames(languageOf(locale));
  const local = <T extends Candidate>(food: T) => ({
    ...food,
    name: localName(food.foodRef ?? '') ?? food.name,
  });
  const items = found.map((item) => ({ ...local(item), alternatives: item.alternatives.map(local) }));
  const mealItems = items.map((item) => itemFromCandidate(item, ''));
  return { ...result, items, name: nameOfItems(mealItems), tags: tagsOf(mealItems) };
}

/** Lets a vision-language model name and weigh a plate. Whenever it cannot, `fallback`'s answer stands. */
export function withVisionLanguageModel(fallback: PhotoReader, settings: VlmSettings): PhotoReader {
  const ask = createChatClient(settings);
  let library: Promise<FoodLibrary> | undefined;
  let waiting = 0;
  let restingUntil = 0;

  function report(error: unknown) {
    if (!(error instanceof VlmFailure)) return logFailure('The vision-language engine failed', error);
    if (error.unavailable) restingUntil = Date.now() + REST_MS;
    log(`The default engine answered for the vision-language model: ${error.message}.`);
  }

  return {
    async recognize(image, context, signal) {
      const deadline = AbortSignal.timeout(settings.timeoutMs);
      const result = await fallback.recognize(image, context, signal);
      if (!isPlate(result) || deadline.aborted || waiting >= MAX_WAITING_PHOTOS || Date.now() < restingUntil)
        return result;

      waiting++;
      try {
        const reply = await ask(
          await jpegOf(image),
          promptFor(context.hint),
          signal ? AbortSignal.any([signal, deadline]) : deadline,
        );
        const items = toItems(readReply(reply), result.items, await (library ??= loadFoodLibrary('en')));
        return await withItems(result, items, context.locale);
      } catch (error) {
        signal?.throwIfAborted();
        report(error);
        return result;
      } finally {
        waiting--;
      }
    },
  };
}
