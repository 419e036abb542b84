import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import { signInToConsole } from './consolePage';
import { getEnvironment } from './environment';
import { Phone } from './Phone';
import { TestOrganisation } from './TestOrganisation';

interface Fixtures {
  /** A new organisation that holds only its administrator. */
  organisation: TestOrganisation;
  /** Opens a phone with storage of its own, and signs `user` in when given. */
  openPhone: (user?: { email: string }, options?: BrowserContextOptions) => Promise<Phone>;
  /** The console, signed in as the administrator of `organisation`. */
  consolePage: Page;
}

export const test = baseTest.extend<Fixtures>({
  // Playwright reads a fixture's dependencies from this pattern.
  // eslint-disable-next-line no-empty-pattern
  organisation: async ({}, use) => {
    await use(await TestOrganisation.create());
  },

  openPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    await use(async (user, options) => {
      const context = await browser.newContext({
        viewport: { width: 760, height: 832 },
        ...options,
      });
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', error => uncaughtErrors.push(error));
      await phone.page.goto(getEnvironment().previewUrl);
      if (user) {
        await phone.signIn(user.email);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },

  consolePage: async ({ page, organisation }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    await signInToConsole(page, organisation.admin.user.email);
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
