import { shiftDate } from '@tracker/core/time/local-time';
import { firstValueFrom } from 'rxjs';
import { describe, expect, test, vi } from 'vitest';
import { combineQueries } from './query';
import { memoryDevice } from './testing/node-device';
import { openTestDiary } from './testing/open-test-diary';
import { aDish, aDrink, aMeal } from './testing/records';

const ids = (records) => records.map(({ id }) => id);
const at = (date, time = '12:00') => `${date}T${time}:00+01:00`;

function watch(query) {
  const answers = [];
  query.observe().subscribe((answer) => answers.push(answer));
  return answers;
}

describe('reading', () => {
  test('gives back what was stored, also after a restart', async () => {
    const diary = await openTestDiary();
    await diary.meals.put(aMeal());
    await diary.settings.update({ volumeUnit: 'floz' });

    const reopened = await openTestDiary(diary.vault.device);
    expect(await reopened.meals.byId('meal')).toEqual(aMeal());
    expect(await reopened.meals.byId('other')).toBeNull();
    expect(await reopened.settings.current()).toMatchObject({ volumeUnit: 'floz', openFoodFacts: false });
  });

  test('finds meals by day, range, status, dish, import and recency', async () => {
    const diary = await openTestDiary();
    const estimate = { name: 'Soup', kcal: 1, grams: 1 };
    await diary.meals.put([
      aMeal({ id: 'late', eatenAt: at('2026-03-10', '20:00'), dishId: 'd' }),
      aMeal({ id: 'early', eatenAt: at('2026-03-10', '07:00'), estimate }),
      aMeal({ id: 'draft', eatenAt: at('2026-03-11'), status: 'draft', estimate }),
      aMeal({ id: 'old', eatenAt: at('2026-03-01'), importId: 'i' }),
    ]);

    expect(ids(await diary.meals.on('2026-03-10'))).toEqual(['early', 'late']);
    expect(ids(await diary.meals.between('2026-03-02', '2026-03-11'))).toEqual(['early', 'late', 'draft']);
    expect(ids(await diary.meals.withStatus('draft', 'pending'))).toEqual(['draft']);
    expect(ids(await diary.meals.ofDish('d'))).toEqual(['late']);
    expect(ids(await diary.meals.fromImport('i'))).toEqual(['old']);
    expect(ids(await diary.meals.latestConfirmed(2))).toEqual(['late', 'early']);
    expect(ids(await diary.meals.latestEstimated(5))).toEqual(['early']);
    expect(ids(await diary.meals.byIds(['old', 'none', 'late']))).toEqual(['old', 'late']);
    expect(await diary.meals.count()).toBe(4);
  });

  test('with 800 days stored, paging reaches the first', async () => {
    const diary = await openTestDiary();
    const dates = Array.from({ length: 800 }, (_, back) => shiftDate('2026-03-10', -back));
    await diary.meals.put(dates.filter((_, n) => n % 3 > 0).map((id) => aMeal({ id, eatenAt: at(id) })));
    await diary.water.put(dates.filter((_, n) => n % 3 < 2).map((id) => aDrink({ id, drankAt: at(id) })));

    const seen = [];
    for (let page = await diary.days(60); page.length > 0; page = await diary.days(60, seen.at(-1)))
      seen.push(...page);
    expect(seen).toEqual(dates);
  });

  test('an unchanged answer is the same array, and unchanged records the same objects', async () => {
    const diary = await openTestDiary();
    await diary.dishes.put(aDish({ id: 'a' }));
    const first = await diary.dishes.all();
    expect(await diary.dishes.all()).toBe(first);
    await diary.dishes.put(aDish({ id: 'b' }));
    expect((await diary.dishes.all())[0]).toBe(first[0]);
  });

  test('live queries follow adding, moving, removing and adding again', async () => {
    const diary = await openTestDiary();
    const answers = watch(
      combineQueries({
        day: diary.meals.on('2026-03-10'),
        one: diary.meals.byId('meal'),
        days: diary.days(9),
      }),
    );
    const shows = (answer) => vi.waitFor(() => expect(answers.at(-1)).toEqual(answer));
    const moved = aMeal({ eatenAt: at('2026-03-11') });

    await shows({ day: [], one: null, days: [] });
    await diary.meals.put(aMeal());
    await shows({ day: [aMeal()], one: aMeal(), days: ['2026-03-10'] });
    await diary.meals.put(moved);
    await shows({ day: [], one: moved, days: ['2026-03-11'] });
    await diary.meals.remove('meal');
    await shows({ day: [], one: null, days: [] });
    await diary.meals.put(aMeal());
    await shows({ day: [aMeal()], one: aMeal(), days: ['2026-03-10'] });
  });

  test('no filtered query reads a whole table, and the latest meals are not sorted first', async () => {
    const device = memoryDevice();
    const diary = await openTestDiary(device);
    const driver = await device.sqlite.open('diary-1.db');
    const all = vi.spyOn(driver, 'all');
    async function planOf(query) {
      await query;
      const [sql, params] = all.mock.lastCall;
      return (await driver.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map((row) => row.detail).join();
    }

    const { meals, water, weights, dishes, foods } = diary;
    for (const query of [
      ...[meals, water, weights].flatMap((log) => [log.on('d'), log.between('a', 'b'), log.fromImport('i')]),
      meals.withStatus('draft', 'pending'),
      meals.ofDish('d'),
      dishes.named('n'),
      foods.byBarcode('1'),
    ])
      expect(await planOf(query), query.key).toMatch(/^SEARCH/);
    expect(await planOf(meals.latestConfirmed(5))).toMatch(/^SEARCH [^,]+$/);
    expect(await planOf(meals.latestEstimated(5))).toMatch(/^SEARCH [^,]+record\.estimate[^,]+$/);
    expect(await planOf(diary.days(5))).toMatch(/^SEARCH [^,]+$/);
  });
});

describe('transact', () => {
  test('sees its own writes, which others do not see until it ends', async () => {
    const diary = await openTestDiary();
    await diary.meals.put(['a', 'b', 'c'].map((id) => aMeal({ id })));
    await diary.transact(async (tx) => {
      tx.meals.remove(['c', 'never-stored']);
      tx.meals.put(aMeal({ id: 'b', status: 'draft' }));
      tx.meals.put(aMeal({ id: 'd' }));
      expect(ids(await tx.meals.latestConfirmed(2))).toEqual(['d', 'a']);
      expect(await tx.meals.byId('c')).toBeNull();
      expect(await tx.meals.count()).toBe(3);
      expect(ids(await diary.meals.all())).toEqual(['a', 'b', 'c']);
    });
    expect(ids(await firstValueFrom(diary.meals.all().observe()))).toEqual(['a', 'b', 'd']);
  });

  test('stores nothing when one record is invalid, and names the field', async () => {
    const diary = await openTestDiary();
    const saving = diary.transact((tx) => {
      tx.meals.put(aMeal());
      tx.water.put(aDrink({ volumeMl: 5 }));
    });
    await expect(saving).rejects.toThrow(/volumeMl/);
    expect(await diary.meals.all()).toEqual([]);
  });

  test('loses no update among many at once', async () => {
    const diary = await openTestDiary();
    await diary.dishes.put(aDish({ timesUsed: 0 }));
    const use = async (tx) => {
      const dish = await tx.dishes.byId('dish');
      tx.dishes.put({ ...dish, timesUsed: dish.timesUsed + 1 });
    };
    await Promise.all(Array.from({ length: 20 }, () => diary.transact(use)));
    expect((await diary.dishes.byId('dish')).timesUsed).toBe(20);
  });
});
