import { getConsoleUrl } from '../support/consolePage';
import { expect, test } from '../support/fixtures';

test('fits the French assignee placeholder on a tablet', async ({ consolePage }) => {
  await consolePage.setViewportSize({ width: 1024, height: 768 });
  await consolePage.goto(getConsoleUrl('/forms'));
  await consolePage.getByRole('button', { name: /Plant Admin/ }).click();
  await consolePage.getByText('Français').click();

  // Only a value counts towards `scrollWidth`, so the placeholder is measured as one.
  const overflowPx = await consolePage
    .getByPlaceholder('Responsable')
    .evaluate((input: HTMLInputElement) => {
      input.value = input.placeholder;
      return input.scrollWidth - input.clientWidth;
    });

  expect(overflowPx).toBe(0);
});
