import { button, expect, expectAccessible, openApp, openTab, screen, test } from './support/test';

test('the server screen tests the connection and refuses plain HTTP to a public address', async ({
  page,
}) => {
  await openApp(page);
  await openTab(page, 'Settings');
  await button(page, /^Recognition server/).click();
  await expect(screen(page).getByText('Connected')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Address').fill('http://food.example.org');
  await button(page, 'Test connection').click();
  await expect(screen(page).getByText('must start with https://')).toBeVisible();
  await expectAccessible(page);
});

test('a pairing link is saved once confirmed, and its token is sent from then on', async ({
  page,
  baseURL,
}) => {
  await page.goto(`/pair?${new URLSearchParams({ url: baseURL, token: 'to+ken&1' })}`);
  await expect(screen(page).getByText(baseURL)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Pair').click();
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();

  const status = page.waitForRequest('**/v1/status');
  await page.goto('/server');
  expect((await status).headers().authorization).toBe('Bearer to+ken&1');
});
