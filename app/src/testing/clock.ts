import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const REAL = [
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'setImmediate',
  'clearImmediate',
  'nextTick',
  'queueMicrotask',
  'performance',
  'hrtime',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

afterEach(() => void jest.useRealTimers());

/** Sets the date, as local time. Timers stay real. */
export const setClock = (localTime: string) =>
  jest.useFakeTimers({ now: new Date(localTime), doNotFake: REAL });

/** The app comes back to the front at that time. */
export async function resumeAt(localTime: string) {
  jest.setSystemTime(new Date(localTime));
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listening = calls.filter(
    ([event], index) => event === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => listening.forEach(([, listener]) => listener('active')));
}
