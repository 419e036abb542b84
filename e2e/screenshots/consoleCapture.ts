import { expect, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { downloadFile, getConsoleUrl } from '../support/consolePage';
import { checkAccessibility, saveScreenshot } from './capture';

export const LIST_PAGES = [
  'dashboard',
  'projects',
  'forms',
  'actions',
  'templates',
  'plans',
  'users',
  'users/groups',
  'integrations',
  'integrations/webhooks',
  'integrations/deliveries',
  'audit',
];
export const PROJECT_TABS = [
  'work',
  'execution',
  'schedules',
  'equipment',
  'documents',
  'settings',
];
export const TABLET_VIEWPORT = { width: 1024, height: 768 };
export const PHONE_VIEWPORT = { width: 320, height: 640 };

/** Writes the console's pictures and reports into `screenshots/console/<variant>/`. */
export class ConsoleCapture {
  private readonly directory: string;

  constructor(
    private readonly page: Page,
    variant: string,
  ) {
    this.directory = `console/${variant}`;
  }

  /** Navigates within the loaded console, which is several times faster than loading it again. */
  async openPath(path: string) {
    const main = this.page.getByRole('main');
    await this.page.waitForLoadState('networkidle');
    const previousText = await main.innerText();
    await this.page.evaluate(
      url => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      },
      getConsoleUrl(`/${path}`),
    );
    await expect(main).not.toHaveText(previousText, { useInnerText: true });
  }

  async capturePath(path: string, name = path.replaceAll('/', '-')) {
    await this.openPath(path);
    await this.capturePage(name);
  }

  /** Grows the window to the page's height, so that the sidebar spans the picture. */
  async capturePage(name: string) {
    await this.waitUntilLoaded();
    const viewport = this.page.viewportSize()!;
    const { width, height } = await this.page.evaluate(() => ({
      width: document.documentElement.scrollWidth,
      height: document.documentElement.scrollHeight,
    }));
    expect.soft(width, `page width: name=${name}`).toBe(viewport.width);
    await this.page.setViewportSize({ ...viewport, height });
    await this.captureWindow(name, 'html');
    await this.page.setViewportSize(viewport);
  }

  /** Captures the open dialog, then closes it by keyboard. */
  async captureDialog(name: string) {
    const dialog = this.page.getByRole('dialog');
    await dialog.waitFor();
    await this.waitUntilLoaded();
    await this.captureWindow(name, '[role="dialog"]');
    await this.page.keyboard.press('Escape');
    await expect(dialog).toBeHidden();
  }

  async saveReport(name: string) {
    const directory = `screenshots/${this.directory}`;
    const report = await downloadFile(this.page.getByRole('button', { name: 'PDF' }));
    await mkdir(directory, { recursive: true });
    await writeFile(`${directory}/${name}.pdf`, report);
  }

  private async waitUntilLoaded() {
    await expect(this.page.locator('.mantine-Skeleton-root')).toHaveCount(0);
  }

  private async captureWindow(name: string, checkedSelector: string) {
    await this.page.mouse.move(0, 0);
    await saveScreenshot(this.page, `${this.directory}/${name}`);
    // The tablet layout repeats the markup that the desktop one has checked.
    if (this.page.viewportSize()!.width !== TABLET_VIEWPORT.width) {
      await checkAccessibility(this.page, name, checkedSelector);
    }
  }
}
