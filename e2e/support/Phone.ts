import { expect, type Locator, type Page } from '@playwright/test';
import type { SwitchLabel } from '../../dev/preview/toolbar/Toolbar';
import { takeSignInCode } from '../../dev/support/mailInbox';
import { getEnvironment } from './environment';

/** The app in its browser preview. Covered screens stay in the DOM, so locators keep to visible elements. */
export class Phone {
  readonly screen: Locator;
  readonly toolbar: Locator;

  constructor(readonly page: Page) {
    this.screen = page.locator('.phone');
    this.toolbar = page.getByRole('complementary', { name: 'Preview toolbar' });
  }

  /** Leaves out the screens and sheets that another one covers. */
  filterVisible(locator: Locator) {
    return locator.and(this.page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
  }

  getText(text: string | RegExp) {
    return this.filterVisible(this.screen.getByText(text, { exact: true }));
  }

  getButton(name: string | RegExp) {
    return this.screen.getByRole('button', { name, exact: true });
  }

  getInput(name: string | RegExp) {
    return this.screen.getByRole('textbox', { name, exact: true });
  }

  async openTab(name: string) {
    await this.screen.getByRole('tab', { name, exact: true }).click();
  }

  async setSwitch(label: SwitchLabel, isOn: boolean) {
    await this.toolbar.getByLabel(label, { exact: true }).setChecked(isOn);
  }

  async selectSetting(label: string, option: string) {
    await this.toolbar.getByLabel(label).selectOption(option);
  }

  async restartApp() {
    await this.page.reload();
  }

  /** Returns the emailed code. */
  async requestCode(email: string) {
    await this.getInput('Work email').fill(email);
    await this.getButton('Send code').click();
    return takeSignInCode(getEnvironment().inboxUrl, email);
  }

  /** Signs in and waits until the first sync has stored its cursor. */
  async signIn(email: string) {
    const code = await this.requestCode(email);
    await this.getInput('Six-digit code').fill(code);
    await expect(this.screen.getByRole('tablist')).toBeVisible();
    await this.page.waitForFunction(() =>
      Object.keys(localStorage).some(key => key.includes('sync-cursor')),
    );
  }
}
