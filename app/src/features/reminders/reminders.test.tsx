import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { logWater } from '../../data/actions/log-water';
import { resumeAt, setClock } from '../../testing/clock';
import { phone } from '../../testing/fake-notifications';
import { renderApp, type } from '../../testing/render-app';

const pending = () => [...phone.scheduled.values()].map(({ trigger }) => format(trigger.date, 'dd HH:mm'));
const toggle = () => screen.findByRole('switch', { name: 'Remind me to drink' });

async function turnOn(at) {
  setClock(at);
  const diary = await renderApp({ route: { name: 'Reminders' } });
  await fireEvent(await toggle(), 'valueChange', true);
  return diary;
}

test('acceptance 9: hourly reminders are scheduled inside 09:00-21:00 and none outside', async () => {
  await turnOn('2027-01-06T08:00');
  await waitFor(() => expect(pending()).toHaveLength(64));
  expect(pending().slice(0, 2)).toEqual(['06 10:00', '06 11:00']);
  expect(pending().filter((at) => at.slice(3) < '09:00' || at.slice(3) > '21:00')).toEqual([]);
});

test('changing the interval three times leaves one schedule', async () => {
  await turnOn('2027-01-06T08:00');
  for (const minutes of ['30', '45', '240']) await type('Every', minutes);
  await waitFor(() =>
    expect(pending().filter((at) => at.startsWith('06'))).toEqual(['06 13:00', '06 17:00', '06 20:50']),
  );
});

test('each drink and each return to the app replans, and turning off leaves nothing', async () => {
  const diary = await turnOn('2027-01-06T14:30');
  await waitFor(() => expect(pending()[0]).toBe('06 15:00'));
  await act(() => logWater(diary, 1000));
  await waitFor(() => expect(pending()[0]).toBe('06 16:00'));
  await resumeAt('2027-01-06T18:30');
  await waitFor(() => expect(pending()[0]).toBe('06 19:00'));
  await fireEvent(await toggle(), 'valueChange', false);
  await waitFor(() => expect(pending()).toEqual([]));
});

test('a denied permission turns the switch off and says why', async () => {
  phone.granted = false;
  const diary = await turnOn('2027-01-06T08:00');
  expect(await screen.findByText('Notifications are not allowed')).toBeOnTheScreen();
  expect((await diary.settings.current()).reminders.enabled).toBe(false);
  expect(pending()).toEqual([]);
});

test('the button on a reminder, tapped next morning with the app killed, adds one entry on that day', async () => {
  setClock('2027-01-07T07:30');
  const tap = {
    actionIdentifier: 'add-drink',
    notification: { request: { identifier: 'reminder-of-last-night' } },
  };
  phone.lastResponse = tap;
  const diary = await renderApp();
  await screen.findByText('250 / 2000 ml');
  await act(async () => phone.listeners.forEach((listener) => listener(tap)));
  await diary.transact(() => {});
  expect(await diary.water.all()).toMatchObject([{ localDate: '2027-01-07', volumeMl: 250 }]);
});
