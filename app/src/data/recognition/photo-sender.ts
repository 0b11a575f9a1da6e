import type { Meal } from '@tracker/core/meals/meal';
import {
  asPending,
  newPhotoMeal,
  type PhotoFields,
  waitsToBeSent,
  withRecognition,
  withSetback,
} from '@tracker/core/meals/status';
import type { RecognitionResult, RecognitionService } from '@tracker/core/recognition/contract';
import { fillNutrients } from '@tracker/core/recognition/fill-nutrients';
import { RecognitionError, type Setback } from '@tracker/core/recognition/setback';
import { languageOf } from '@tracker/core/settings/language';
import type { Diary } from '../diary';
import { foodReference } from '../food-reference';

type Outcome = RecognitionResult | Setback;

/** After one of these the next draft would fare no better. */
const STOPS_THE_QUEUE: Outcome[] = ['unreachable', 'no-server', 'busy', 'unpaired'];

/** Takes photos to the server. The meal in the diary is the only record of how far each has come. */
export class PhotoSender {
  private readonly inFlight = new Map<string, AbortController>();
  private queue: Promise<unknown> = Promise.resolve();
  private readonly diary: Diary;
  private readonly service: RecognitionService;
  private locale: string;

  constructor(diary: Diary, service: RecognitionService, locale: string) {
    this.diary = diary;
    this.service = service;
    this.locale = locale;
  }

  /** The user can change language while drafts wait. */
  setLocale(locale: string) {
    this.locale = locale;
  }

  /** Resolves once the photo is safe in the diary. The server is already at work on it by then. */
  async start(jpegBase64: string, fields: PhotoFields) {
    const { diary } = this;
    const meal = newPhotoMeal(fields, { now: diary.now(), newId: diary.newId });
    const flight = this.takeOff(meal.id);
    const outcome = this.ask(meal, flight.signal, jpegBase64);
    let photoPath: string | undefined;
    try {
      photoPath = await diary.photos.saveBase64(jpegBase64);
      await diary.meals.put({ ...meal, photoPath });
    } catch (error) {
      this.abort(meal.id);
      if (photoPath) await diary.photos.discard(photoPath);
      throw error;
    }
    return { mealId: meal.id, settled: this.land(meal.id, flight, outcome) };
  }

  /** `revise` may change the meal first, or return nothing to leave it unsent. */
  async send(mealId: string, revise: (meal: Meal) => Meal | undefined = (meal) => meal) {
    const meal = await this.change(mealId, (stored) => {
      const revised = stored.status === 'confirmed' ? undefined : revise(stored);
      return revised && asPending(revised);
    });
    if (!meal) return undefined;
    const flight = this.takeOff(mealId);
    return this.land(mealId, flight, this.ask(meal, flight.signal));
  }

  async cancel(mealId: string) {
    this.abort(mealId);
    await this.ifPending(mealId, (meal) => withSetback(meal, 'cancelled'));
  }

  /** Sends the waiting photos one at a time, oldest first, after any round already under way. */
  sendWaiting(waits = waitsToBeSent) {
    const round = this.queue.then(() => this.sendRound(waits));
    // The caller hears of a failed round; the next one must still run.
    this.queue = Promise.allSettled([round]);
    return round;
  }

  private async sendRound(waits: (meal: Meal) => boolean) {
    const due = (meal: Meal) => waits(meal) && !this.inFlight.has(meal.id);
    const meals = await this.diary.meals.withStatus('draft', 'pending', 'failed');
    let stopped = false;
    for (const { id } of meals.filter(due)) {
      if (stopped) {
        // One left pending by a kill would otherwise spin until the server is back.
        await this.ifPending(id, (meal) => (due(meal) ? withSetback(meal, 'unreachable') : meal));
        continue;
      }
      const outcome = await this.send(id, (meal) => (due(meal) ? meal : undefined));
      stopped = outcome !== undefined && STOPS_THE_QUEUE.includes(outcome);
    }
  }

  private async ask(meal: Meal, signal: AbortSignal, inHand?: string): Promise<Outcome> {
    const { diary, service, locale } = this;
    try {
      const imageBase64 = inHand ?? (meal.photoPath && (await diary.photos.readBase64(meal.photoPath)));
      if (!imageBase64) return 'no-photo';
      const request = { imageBase64, eatenAt: meal.eatenAt, locale, hint: meal.request?.hint };
      return await fillNutrients(await service.recognize(request, signal), foodReference(languageOf(locale)));
    } catch (error) {
      return error instanceof RecognitionError ? error.setback : 'unreachable';
    }
  }

  private takeOff(mealId: string) {
    this.abort(mealId);
    const flight = new AbortController();
    this.inFlight.set(mealId, flight);
    return flight;
  }

  private async land(mealId: string, flight: AbortController, answer: Promise<Outcome>) {
    const outcome = await answer;
    if (flight.signal.aborted) return undefined;
    const stamp = { now: this.diary.now(), newId: this.diary.newId };
    try {
      await this.ifPending(mealId, (meal) =>
        typeof outcome === 'string' ? withSetback(meal, outcome) : withRecognition(meal, outcome, stamp),
      );
      return outcome;
    } finally {
      if (this.inFlight.get(mealId) === flight) this.inFlight.delete(mealId);
    }
  }

  private abort(mealId: string) {
    this.inFlight.get(mealId)?.abort();
    this.inFlight.delete(mealId);
  }

  /** A late answer must not bring back a meal that was deleted, or undo one that was entered by hand. */
  private ifPending(mealId: string, change: (meal: Meal) => Meal) {
    return this.change(mealId, (meal) => (meal.status === 'pending' ? change(meal) : undefined));
  }

  private change(mealId: string, change: (meal: Meal) => Meal | undefined) {
    return this.diary.transact(async (tx) => {
      const stored = await tx.meals.byId(mealId);
      const changed = stored ? change(stored) : undefined;
      if (changed) tx.meals.put(changed);
      return changed;
    });
  }
}
