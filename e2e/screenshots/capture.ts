import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = 'screenshots';
const FAILING_IMPACTS = ['serious', 'critical'];

/** Fails the test on a serious axe finding within `selector`, and lets the remaining captures run. */
export async function checkAccessibility(page: Page, name: string, selector = 'html') {
  // Legacy mode analyses in the page itself, without opening a second one.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .include(selector)
    .analyze();
  const findings = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(findings, `axe findings: name=${name}`).toEqual([]);
}

/** Writes `screenshots/<name>.png`. */
export async function saveScreenshot(target: Page | Locator, name: string) {
  await target.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.png`, animations: 'disabled' });
}

export async function capturePage(page: Page, name: string) {
  await saveScreenshot(page, name);
  await checkAccessibility(page, name);
}
