import { screen } from '@testing-library/react-native';
import { bytesOf, macroFactorSheets, myFitnessPal, workbookOf } from '@tracker/core/import/testing/samples';
import { pickFile } from '../../platform/files';
import { press, renderApp } from '../../testing/render-app';

jest.mock('../../platform/files', () => ({ pickFile: jest.fn() }));

async function choose(content, size = bytesOf(content).length) {
  const read = jest.fn(async () => bytesOf(content));
  jest.mocked(pickFile).mockResolvedValue({ name: 'export', size, read });
  const diary = await renderApp({ route: { name: 'Import' } });
  await press('Choose a file');
  return { diary, read };
}

it('shows the counts before writing, then imports and undoes', async () => {
  const { diary } = await choose(workbookOf(macroFactorSheets));
  await screen.findByText('3 days');
  expect(await diary.meals.count()).toBe(0);

  await press('Import');
  await screen.findByText('4 meals, 2 weights');
  expect(await diary.meals.count()).toBe(4);

  await press('Undo import');
  await screen.findByText('Import undone');
  expect(await diary.meals.count()).toBe(0);
});

it('says why a write failed, and lets the user try again', async () => {
  const { diary } = await choose(myFitnessPal);
  jest.spyOn(diary, 'transact').mockRejectedValueOnce(new Error('disk is full'));
  await press('Import');
  await screen.findByText(/disk is full/);
  await press('Import');
  await screen.findByText('4 meals');
});

it('refuses an oversized file without reading it', async () => {
  const { read } = await choose('', 2e9);
  await screen.findByText(/more than 200 MB/);
  expect(read).not.toHaveBeenCalled();
});
