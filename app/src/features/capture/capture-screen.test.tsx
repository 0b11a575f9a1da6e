import { act, screen, waitFor } from '@testing-library/react-native';
import { RecognitionError } from '@tracker/core/recognition/setback';
import { OATMEAL_REPLY } from '@tracker/core/recognition/testing/replies';
import { shiftDate, toLocalDate } from '@tracker/core/time/local-time';
import { Linking } from 'react-native';
import { createFixedRecognitionService } from '../../data/recognition/testing/fixed-recognition-service';
import { press, renderApp } from '../../testing/render-app';
import { phone, SHRUNK_JPEG } from './testing/fake-phone';

jest.mock('expo-camera', () => require('./testing/fake-phone').expoCamera);
jest.mock('expo-image-picker', () => require('./testing/fake-phone').expoImagePicker);
jest.mock('expo-image-manipulator', () => require('./testing/fake-phone').expoImageManipulator);
jest.mock('expo-network', () => require('./testing/fake-phone').expoNetwork);

const recognition = createFixedRecognitionService();

beforeEach(() => phone.reset());

test('acceptance 2: a photo of a plate is reviewed and saved in three taps, and Today rises', async () => {
  const recognize = jest.fn(recognition.recognize);
  await renderApp({ recognition: { recognize } });
  await press('Photo');
  await press('Take photo');
  expect(await screen.findByLabelText('Amount of Oatmeal')).toHaveDisplayValue('200');
  expect(screen.getByLabelText('High confidence')).toBeOnTheScreen();
  await press('Save');

  expect(await screen.findByText('231 / 2000 kcal')).toBeOnTheScreen();
  expect(phone.shrunk).toEqual([{ uri: 'camera.jpg', maxWidth: 1024, maxHeight: 1024 }]);
  expect(recognize.mock.calls[0][0]).toMatchObject({ imageBase64: SHRUNK_JPEG, locale: 'en-US' });
});

test('acceptance 6: in airplane mode a draft is offered, and is recognised when the network returns', async () => {
  const recognize = jest
    .fn()
    .mockRejectedValueOnce(new RecognitionError('unreachable'))
    .mockResolvedValue(OATMEAL_REPLY);
  await renderApp({ recognition: { recognize }, route: { name: 'Capture' } });
  await press('Take photo');
  await press('Save as draft');
  expect(await screen.findByText(/^Draft/)).toBeOnTheScreen();

  await act(() => phone.reconnect());
  expect(await screen.findByText(/^Recognised/)).toBeOnTheScreen();
  expect(screen.getByText('231 / 2000 kcal')).toBeOnTheScreen();
});

test('with the camera denied there is an explanation, a link to Settings and the library', async () => {
  phone.cameraAllowed = false;
  await renderApp({ recognition, route: { name: 'Capture' } });
  expect(await screen.findByText(/^Allow the camera in Settings/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await press('Choose a photo');
  expect(await screen.findByLabelText('Amount of Banana')).toBeOnTheScreen();
});

test("a photo taken from yesterday's view is yesterday's meal", async () => {
  const date = shiftDate(toLocalDate(new Date()), -1);
  const diary = await renderApp({
    recognition,
    route: { name: 'Capture', params: { date, mealType: 'dinner' } },
  });
  await press('Take photo');
  await press('Save');
  expect(await screen.findByText('0 / 2000 kcal')).toBeOnTheScreen();
  expect(await diary.meals.all()).toMatchObject([
    { localDate: date, mealType: 'dinner', status: 'confirmed' },
  ]);
});

test('a photo that could not be stored is held for another try', async () => {
  const diary = await renderApp({ recognition, route: { name: 'Capture' } });
  jest.spyOn(diary.photos, 'saveBase64').mockRejectedValueOnce(new Error('The disk is full'));
  await press('Take photo');
  expect(await screen.findByText(/The disk is full/)).toBeOnTheScreen();
  await press('Try again');
  expect(await screen.findByLabelText('Amount of Oatmeal')).toBeOnTheScreen();
  expect([phone.shrunk.length, await diary.meals.count()]).toEqual([1, 1]);
});

test('a pairing code in view opens pairing, and other codes are ignored', async () => {
  await renderApp({ recognition, route: { name: 'Capture' } });
  await waitFor(() => expect(phone.scan).toBeDefined());
  await act(() => phone.scan({ type: 'qr', data: 'Table 12' }));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  await act(() => phone.scan({ type: 'qr', data: 'aifoodtracker://pair?url=http%3A%2F%2F127.0.0.1%3A9' }));
  expect(await screen.findByText(/127\.0\.0\.1:9/)).toBeOnTheScreen();
});
