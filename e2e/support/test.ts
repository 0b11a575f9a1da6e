import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { join } from 'node:path';

export { expect };

/** Every test also fails on an uncaught error, or on a request that leaves the loopback address. */
export const test = base.extend({
  page: async ({ page, context }, use) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    // A test's own routes come first, so it can stand in for another host.
    await context.route(
      ({ protocol, hostname }) => protocol.startsWith('http') && hostname !== '127.0.0.1',
      (route) => {
        problems.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await use(page);
    expect(problems).toEqual([]);
  },
});

export const photo = (name: string) => join(import.meta.dirname, '..', 'photos', name);

/** Screens underneath stay in the page, hidden; this is the one in front. */
export const screen = (page: Page) => page.getByRole('main');

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openApp(page: Page) {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Today', exact: true })).toBeVisible();
}

/** Runs axe on what is showing, in both themes. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Retried, since a colour may be caught halfway through a transition.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(
        violations.flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(0, 200)}`),
        ),
      ).toEqual([]);
    }).toPass({ timeout: 20_000 });
  }
}
