import { fireEvent, render, screen } from '@testing-library/react-native';
import type { RecognitionService } from '@tracker/core/recognition/contract';
import { AppRoot } from '../app-root';
import type { Diary } from '../data/diary';
import { DiaryProvider } from '../data/diary-provider';
import { createFixedRecognitionService } from '../data/recognition/testing/fixed-recognition-service';
import { openTestDiary } from '../data/testing/open-test-diary';
import { DiaryGate } from '../features/backup/diary-gate';
import { useReducedMotion } from '../platform/reduced-motion';
import { hideToast } from '../ui/toast-store';

interface Options {
  /** Opened with `openTestDiary` and filled by the test; an empty one otherwise. */
  diary?: Diary;
  /** A screen to open on top of the tabs. */
  route?: { name: string; params?: object };
  recognition?: RecognitionService;
}

/** The whole app on real SQLite. */
export async function renderApp({
  diary,
  route,
  recognition = createFixedRecognitionService(),
}: Options = {}) {
  const opened = diary ?? (await openTestDiary());
  hideToast();
  // An animation never ends while a test holds the clock still.
  useReducedMotion.setState(true, true);
  await render(
    <DiaryProvider open={async () => opened} Gate={DiaryGate}>
      <AppRoot
        recognition={recognition}
        initialState={{ routes: [{ name: 'Tabs' }, ...(route ? [route] : [])] }}
      />
    </DiaryProvider>,
  );
  await screen.findAllByRole('heading');
  return opened;
}

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label: string | RegExp, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
