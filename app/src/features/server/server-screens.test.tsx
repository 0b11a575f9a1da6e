import { screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import { forgetServer, getServer, saveServer } from '../../data/server-connection';
import { press, renderApp, type } from '../../testing/render-app';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const HOME = { url: 'http://192.168.1.20:8787', token: 'right-token' };
let asked;

// No request leaves the test: this answers in place of the network.
beforeEach(async () => {
  await forgetServer();
  asked = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async ({ url, headers }) => {
    asked.push(url);
    if (!url.startsWith(HOME.url)) throw new Error('fetch failed: no route to host');
    return headers.get('authorization') === `Bearer ${HOME.token}`
      ? new Response(JSON.stringify({ service: 'ai-food-water-tracker', version: '1' }))
      : new Response('{}', { status: 401 });
  });
});

describe('pairing', () => {
  const open = (params) => renderApp({ route: { name: 'Pair', params } });

  it('sends and saves nothing until the address is confirmed', async () => {
    await open(HOME);
    await screen.findByText(HOME.url);
    expect([asked, await getServer()]).toEqual([[], undefined]);

    await press('Pair');
    await screen.findByText(/^Paired/);
    expect(await getServer()).toEqual(HOME);
  });

  it('keeps the working server when the new one does not answer, unless told otherwise', async () => {
    await saveServer(HOME);
    await open({ url: 'https://food.example.org' });
    await screen.findByText(`This replaces ${HOME.url}.`);
    await press('Pair');
    await screen.findByText('No answer');
    expect(await getServer()).toEqual(HOME);

    await press('Save anyway');
    // The old token must not follow to the new address.
    await waitFor(async () => expect(await getServer()).toEqual({ url: 'https://food.example.org' }));
  });

  it('refuses a link to a public address without HTTPS', async () => {
    await open({ url: 'http://food.example.org', token: 'x' });
    await screen.findByText(/must start with https/);
    expect(screen.queryByRole('button', { name: 'Pair' })).toBeNull();
  });
});

describe('the server screen', () => {
  const open = () => renderApp({ route: { name: 'Server' } });

  it('tests a typed address, names a wrong token, and saves to the keychain', async () => {
    await open();
    await screen.findByText('No server yet');
    await type('Address', '192.168.1.20:8787');
    await press('Test connection');
    await screen.findByText('The token is missing or wrong');

    await type('Access token', ' right-token ');
    await press('Save');
    await screen.findByText('Connected');
    expect(await getServer()).toEqual(HOME);
  });

  it('neither contacts nor saves a public address without HTTPS', async () => {
    await open();
    await type('Address', 'http://food.example.org');
    await press('Save');
    await screen.findByText(/must start with https/);
    expect([asked, await getServer()]).toEqual([[], undefined]);
  });

  it('shows a failed save and keeps what was typed', async () => {
    await open();
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
    await type('Address', '192.168.1.20');
    await press('Save');
    await screen.findByText(/The keychain is locked/);
    expect(screen.getByLabelText('Address')).toHaveDisplayValue('192.168.1.20');
  });

  it('forgets a server, with undo', async () => {
    await saveServer(HOME);
    await open();
    await press('Forget this server');
    await screen.findByText('No server yet');
    expect(await getServer()).toBeUndefined();

    await press('Undo');
    await screen.findByText('Connected');
  });
});
