import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { appDevice, closeAppDiary, openAppDiary } from '../../data/app-diary';
import { jsonExport } from '../../data/backup/export';
import { useDiary } from '../../data/diary-context';
import { DiaryProvider } from '../../data/diary-provider';
import { damageError } from '../../data/storage-errors';
import { picked, textOf } from '../../data/testing/memory-files';
import { memoryDevice } from '../../data/testing/node-device';
import { aMeal } from '../../data/testing/records';
import { dailyUpkeep } from '../../data/upkeep/daily-upkeep';
import { useLive } from '../../data/use-live';
import { pickFile } from '../../platform/files';
import { press } from '../../testing/render-app';
import { DiaryGate } from './diary-gate';

jest.mock('../../platform/files');

let diary;

function MealCount() {
  return <Text>Meals: {useLive(useDiary().meals.count())}</Text>;
}

const open = async () => (diary = await openAppDiary());
const launch = () =>
  render(
    <DiaryProvider open={open} Gate={DiaryGate}>
      <MealCount />
    </DiaryProvider>,
  );

beforeEach(async () => {
  Object.assign(appDevice, memoryDevice());
  diary = await openAppDiary();
  await diary.meals.put(aMeal({ photoPath: await diary.photos.save(new Uint8Array(3)) }));
});
afterEach(closeAppDiary);

test('a lost database is announced, and recovered from the snapshot', async () => {
  await dailyUpkeep(diary);
  await appDevice.sqlite.remove('diary-1.db');
  await launch();

  await screen.findByText(/1 meal and 0 drinks can be recovered/);
  await press('Recover my diary');
  await screen.findByText('Meals: 1');
});

test('with no snapshot, a backup file is offered', async () => {
  const json = await textOf(jsonExport(diary));
  await appDevice.sqlite.remove('diary-1.db');
  await launch();
  await screen.findByText(/No entries can be read/);

  pickFile.mockResolvedValueOnce(picked('')).mockResolvedValueOnce(picked(json));
  await press('Restore from a backup');
  await screen.findByText('The file is empty.');
  await press('Done');
  await press('Restore from a backup');
  await screen.findByText('Meals: 1');
});

test('damage met while the app is in use leads to the same offer', async () => {
  await launch();
  await screen.findByText('Meals: 1');
  await act(() =>
    diary.vault.store.connection.use(() => Promise.reject(damageError('page 9'))).catch(() => {}),
  );

  await screen.findByText('Your diary needs repair');
  await press('Recover my diary');
  await screen.findByText('Meals: 1');
});
