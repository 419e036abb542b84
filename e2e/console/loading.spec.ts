import { getConsoleUrl } from '../support/consolePage';
import { expect, test } from '../support/fixtures';

test('lets the browser cache a hashed script for a year', async ({ page }) => {
  const scriptResponse = page.waitForResponse(/\/assets\/.*\.js$/);

  await page.goto(getConsoleUrl());

  expect((await scriptResponse).headers()['cache-control']).toBe(
    'public, max-age=31536000, immutable',
  );
});

test('makes the browser revalidate the page that names the scripts', async ({ request }) => {
  const response = await request.get(getConsoleUrl('/templates'));

  expect(response.headers()['cache-control']).toBe('no-cache');
});
