import type { Records } from '@tracker/core/backup/contents';
import type { WeightEntry } from '@tracker/core/body/weight-entry';
import type { Dish } from '@tracker/core/dishes/dish';
import type { SavedFood } from '@tracker/core/foods/saved-food';
import type { Goal } from '@tracker/core/goals/goal';
import type { ImportBatch } from '@tracker/core/import/import-batch';
import type { Meal, MealStatus } from '@tracker/core/meals/meal';
import type { Settings } from '@tracker/core/settings/settings';
import type { WaterEntry } from '@tracker/core/water/water-entry';
import type { Vault } from './vault';
import type { Query } from './query';

/** Answers are shared between readers: copy before changing or sorting them. */
interface Reads<T> {
  /** `null` when there is none. Saved foods are keyed by `foodRef`. */
  byId(id: string): Query<T | null>;
  byIds(ids: readonly string[]): Query<T[]>;
  all(): Query<T[]>;
  count(): Query<number>;
}

/** Oldest first. Ranges include both ends. */
interface DatedReads<T> extends Reads<T> {
  on(localDate: string): Query<T[]>;
  between(from: string, to: string): Query<T[]>;
  fromImport(importId: string): Query<T[]>;
}

export interface Repositories {
  meals: DatedReads<Meal> & {
    withStatus(...statuses: MealStatus[]): Query<Meal[]>;
    ofDish(dishId: string): Query<Meal[]>;
    /** Newest first. */
    latestConfirmed(count: number): Query<Meal[]>;
    /** Newest first: confirmed meals that have the server's `estimate`. */
    latestEstimated(count: number): Query<Meal[]>;
  };
  water: DatedReads<WaterEntry>;
  weights: DatedReads<WeightEntry>;
  dishes: Reads<Dish> & { named(normalizedName: string): Query<Dish[]> };
  foods: Reads<SavedFood> & { byBarcode(barcode: string): Query<SavedFood | null> };
  goals: Reads<Goal>;
  imports: Reads<ImportBatch>;
}

export interface Writes<T, Done> {
  /** Inserts or replaces whole records. */
  put(records: T | readonly T[]): Done;
  remove(ids: string | readonly string[]): Done;
}

export type SettingsChange = Partial<Settings> | ((current: Settings) => Partial<Settings>);

type Collections<Done> = { [K in keyof Records]: Repositories[K] & Writes<Records[K], Done> } & {
  settings: { current(): Query<Settings>; update(change: SettingsChange): Promise<void> };
};

/** Its reads see its own writes, which nobody else sees until all of them are stored. */
export type Transaction = Collections<void>;

export interface Photos {
  /** Resolves with the `photoPath` to store. A photo is removed a week after its last record lets go of it. */
  save(jpeg: Uint8Array): Promise<string>;
  saveBase64(jpeg: string): Promise<string>;
  read(path: string): Promise<Uint8Array | undefined>;
  readBase64(path: string): Promise<string | undefined>;
  /** For a photo just saved whose record could not be stored. */
  discard(path: string): Promise<void>;
  /** An address that an image view can load during this launch. */
  uri(path: string): Promise<string | undefined>;
}

export type Diary = Collections<Promise<void>> & {
  /** The dates that have a meal or a drink, newest first; only those earlier than `before`, if given. */
  days(count: number, before?: string): Query<string[]>;
  /**
   * Runs after all earlier writes, and stores everything `work` wrote or, if anything fails, nothing.
   * Write through `tx` inside it: a write through the diary would wait for `work` itself.
   */
  transact<T>(work: (tx: Transaction) => T | Promise<T>): Promise<T>;
  photos: Photos;
  newId: () => string;
  now: () => Date;
  vault: Vault;
  close(): Promise<void>;
};
