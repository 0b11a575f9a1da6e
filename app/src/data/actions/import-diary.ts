import type { ImportBatch } from '@tracker/core/import/import-batch';
import { type FallbackNames, mealOf } from '@tracker/core/import/imported-meals';
import { dateRangeOf, type ImportPlan, planImport, waterEntryOf } from '@tracker/core/import/plan-import';
import type { DiaryExport } from '@tracker/core/import/read-export';
import { toTimestamp } from '@tracker/core/time/local-time';
import type { Diary, Transaction } from '../diary';

/** Small enough for the screen to stay alive and a meal logged meanwhile not to wait. */
const RECORDS_PER_STEP = 1000;
const KINDS = ['meals', 'water', 'weights'] as const;

type Progress = (share: number) => void;

const stepsOf = <T>(records: readonly T[]) =>
  Array.from({ length: Math.ceil(records.length / RECORDS_PER_STEP) }, (_, step) =>
    records.slice(step * RECORDS_PER_STEP, (step + 1) * RECORDS_PER_STEP),
  );

async function runSteps(diary: Diary, steps: ((tx: Transaction) => unknown)[], onProgress?: Progress) {
  for (const [done, step] of steps.entries()) {
    await diary.transact(step);
    onProgress?.((done + 1) / steps.length);
  }
}

/** What importing would add, and on how many of its days the user has already logged meals here. */
export async function previewImport(diary: Diary, read: DiaryExport) {
  const { firstDate, lastDate } = dateRangeOf(read);
  const earlier = (await diary.imports.all()).filter(
    (batch) => batch.firstDate <= lastDate && batch.lastDate >= firstDate,
  );
  // Looked up by import, since the user may have moved an imported entry to any other day.
  const [meals, water, weights, sameDays] = await Promise.all([
    Promise.all(earlier.map(({ id }) => diary.meals.fromImport(id))),
    Promise.all(earlier.map(({ id }) => diary.water.fromImport(id))),
    diary.weights.all(),
    diary.days(Number.MAX_SAFE_INTEGER),
  ]);
  const plan = planImport(read, { meals: meals.flat(), water: water.flat(), weights });
  const newDays = new Set(plan.meals.map(([{ date }]) => date));
  return { plan, sharedDays: sameDays.filter((date) => newDays.has(date)).length };
}

export const sizeOf = (plan: ImportPlan) => KINDS.reduce((sum, kind) => sum + plan[kind].length, 0);

interface ImportOptions {
  fileName: string;
  names: FallbackNames;
  onProgress?: Progress;
}

/**
 * Adds what the diary lacks. Each step stores its records with the count so far, so an import that is cut short
 * can be undone, or finished by importing the file again.
 */
export async function importDiary(
  diary: Diary,
  read: DiaryExport,
  { fileName, names, onProgress }: ImportOptions,
) {
  const { plan } = await previewImport(diary, read);
  // Ids and dates both rise, so that each step rewrites a few neighbouring index pages and not all of them.
  const ids = plan.meals
    .map(() => diary.newId())
    .sort()
    .reverse();
  const stamp = { now: diary.now(), newId: () => ids.pop()! };
  const [importId, importedAt] = [diary.newId(), toTimestamp(stamp.now)];
  let batch: ImportBatch = {
    id: importId,
    importedAt,
    fileName,
    format: read.format,
    ...dateRangeOf(read),
    meals: 0,
    water: 0,
    weights: 0,
  };

  const counted = <T>(
    kind: (typeof KINDS)[number],
    entries: T[],
    put: (tx: Transaction, step: T[]) => void,
  ) =>
    stepsOf(entries).map((step) => (tx: Transaction) => {
      put(tx, step);
      batch = { ...batch, [kind]: batch[kind] + step.length };
      tx.imports.put(batch);
    });
  const steps = [
    ...counted('meals', plan.meals, (tx, step) =>
      tx.meals.put(step.map((sitting) => ({ ...mealOf(sitting, names, stamp), importId }))),
    ),
    ...counted('water', plan.water, (tx, step) =>
      tx.water.put(step.map((drink) => ({ ...waterEntryOf(drink, stamp.now), importId }))),
    ),
    ...counted('weights', plan.weights, (tx, step) =>
      tx.weights.put(
        step.map(({ date, kg }) => ({ id: date, localDate: date, kg, importId, updatedAt: importedAt })),
      ),
    ),
  ];
  await runSteps(diary, steps, onProgress);
  return batch;
}

/** Removes everything that an import added. Its record goes last, so an undo that is cut short can be repeated. */
export async function undoImport(diary: Diary, importId: string, onProgress?: Progress) {
  const removals = await Promise.all(
    KINDS.map(async (kind) => {
      const ids = (await diary[kind].fromImport(importId)).map(({ id }) => id);
      return stepsOf(ids.sort()).map((step) => (tx: Transaction) => tx[kind].remove(step));
    }),
  );
  await runSteps(diary, [...removals.flat(), (tx) => tx.imports.remove(importId)], onProgress);
}
