import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import {
  catchError,
  concatMap,
  debounceTime,
  EMPTY,
  filter,
  merge,
  Observable,
  type Subscription,
  switchMap,
  timer,
} from 'rxjs';
import { openFolder } from '../platform/folder';
import { sqlite } from '../platform/sqlite';
import { askToKeepStorage, claimStorage } from '../platform/storage-access';
import type { Device } from '../platform/storage-types';
import type { Diary } from './diary';
import { openDiary } from './open-diary';
import { OpenError } from './storage-errors';
import { dailyUpkeep } from './upkeep/daily-upkeep';

/** People open the app to log something; housekeeping waits until they have. */
const QUIET_MS = 10_000;
const DISHES_AFTER_MS = 2000;

export const appDevice: Device = {
  sqlite,
  folder: openFolder,
  newId: () => randomUUID(),
  now: () => new Date(),
};

let current: { diary: Diary; background: Subscription[] } | undefined;

const appStates = new Observable<string>((observer) => {
  const listener = AppState.addEventListener('change', (state) => observer.next(state));
  return () => listener.remove();
});

async function keepSafe(diary: Diary) {
  await dailyUpkeep(diary);
  if ((await diary.days(1)).length > 0) await askToKeepStorage();
}

const startUpkeep = (diary: Diary) =>
  merge(
    appStates.pipe(filter((state) => state === 'active')),
    diary
      .days(1)
      .observe()
      .pipe(catchError(() => EMPTY)),
  )
    .pipe(
      debounceTime(QUIET_MS),
      // Damage reaches the user through the provider. Anything else, such as a full disk, is tried again next time.
      concatMap(() => keepSafe(diary).catch(console.warn)),
    )
    .subscribe();

/** The Dishes tab, search and matching all want every dish, which takes a while to load after some years. */
const keepDishesLoaded = (diary: Diary) =>
  timer(DISHES_AFTER_MS)
    .pipe(
      switchMap(() => diary.dishes.all().observe()),
      catchError(() => EMPTY),
    )
    .subscribe();

export async function closeAppDiary() {
  const last = current;
  current = undefined;
  last?.background.forEach((subscription) => subscription.unsubscribe());
  await last?.diary.close();
}

export async function openAppDiary(): Promise<Diary> {
  await closeAppDiary();
  const claim = await claimStorage();
  if (claim !== 'granted') throw new OpenError(claim);
  const diary = await openDiary(appDevice);
  current = { diary, background: [startUpkeep(diary), keepDishesLoaded(diary)] };
  return diary;
}
