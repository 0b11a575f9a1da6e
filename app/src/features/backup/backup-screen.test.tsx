import { screen, waitFor } from '@testing-library/react-native';
import { phone } from '../../testing/fake-notifications';
import { jsonExport } from '../../data/backup/export';
import { bytesOf, picked, textOf } from '../../data/testing/memory-files';
import { openTestDiary } from '../../data/testing/open-test-diary';
import { aDish, aDrink, aMeal } from '../../data/testing/records';
import { dailyUpkeep } from '../../data/upkeep/daily-upkeep';
import { pickFile, removeTemporaryFiles, shareFile } from '../../platform/files';
import { press, renderApp } from '../../testing/render-app';

jest.mock('../../platform/files');

const route = { name: 'Backup' };

async function usedDiary() {
  const diary = await openTestDiary();
  await diary.meals.put(aMeal({ photoPath: await diary.photos.save(new Uint8Array(3)) }));
  await diary.water.put(aDrink());
  await diary.dishes.put(aDish());
  await dailyUpkeep(diary);
  return diary;
}

test('acceptance 12: Delete all returns to the empty state, with no record, photo, snapshot or reminder left', async () => {
  const diary = await usedDiary();
  await diary.settings.update((current) => ({ reminders: { ...current.reminders, enabled: true } }));
  await renderApp({ diary, route });
  await waitFor(() => expect(phone.scheduled.size).toBeGreaterThan(0));

  await press('Delete all data');
  await press('Delete all');

  await screen.findByText('All data deleted');
  expect(await screen.findByText('No meals yet today')).toBeOnTheScreen();
  expect([await diary.days(1), await diary.dishes.all()]).toEqual([[], []]);
  expect([await diary.vault.photos.list(), await diary.vault.snapshots.list()]).toEqual([[], []]);
  expect(phone.scheduled.size).toBe(0);
  expect(removeTemporaryFiles).toHaveBeenCalled();
});

test('a full backup is shared as a zip that restores on another phone', async () => {
  const zip = new Promise((resolve) =>
    shareFile.mockImplementation(async (file) => resolve(await bytesOf(file))),
  );
  await renderApp({ diary: await usedDiary(), route });
  await press(/^Full backup/);
  pickFile.mockResolvedValue(picked(await zip));
  await screen.unmount();

  const diary = await renderApp({ route });
  await press(/^Restore from a backup/);
  await press('Restore');
  await screen.findByText('1 meal and 1 drink');
  expect(await diary.vault.photos.list()).toHaveLength(1);
});

test('a cut-off file is refused with its cause, and nothing changes', async () => {
  const diary = await usedDiary();
  pickFile.mockResolvedValue(picked((await textOf(jsonExport(diary))).slice(0, 300)));
  await renderApp({ diary, route });
  await press(/^Restore from a backup/);

  await screen.findByText(/The file is cut off/);
  expect(await diary.meals.count()).toBe(1);
});

test('a snapshot brings back a deleted meal', async () => {
  const diary = await usedDiary();
  await diary.meals.remove('meal');
  await renderApp({ diary, route });
  await press(new RegExp(`day, \\w+ ${new Date().getDate()}$`));
  await press('Restore');
  await screen.findByText('1 meal and 1 drink');
});
