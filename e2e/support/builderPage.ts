import { expect, type Locator, type Page } from '@playwright/test';
import { getConsoleUrl } from './consolePage';

interface ConditionInput {
  operator?: 'equals' | 'is below' | 'is above';
  /** Defaults to the failing answer of a three-way field. */
  value?: string;
}

/** The console's template builder. The editing methods act on the selected field or section. */
export class BuilderPage {
  readonly outline: Locator;
  readonly inspector: Locator;
  readonly preview: Locator;

  constructor(readonly page: Page) {
    this.outline = page.getByRole('group', { name: 'Sections and fields' });
    this.inspector = page.getByRole('region', { name: /^(Field|Section)$/ });
    this.preview = page.getByRole('region', { name: 'Phone preview' });
  }

  getSection(title: string) {
    return this.outline.getByRole('region', { name: title, exact: true });
  }

  getField(label: string) {
    return this.outline.getByRole('listitem', { name: label, exact: true });
  }

  getButton(name: string) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Creates a template with the empty section "Checks", and returns its id. */
  async createTemplate(name: string) {
    await this.page.getByRole('navigation').getByRole('link', { name: 'Templates' }).click();
    await this.getButton('New template').click();
    await this.page.getByRole('dialog').getByLabel('Name').fill(name);
    await this.getButton('Create template').click();
    await expect(this.outline).toBeVisible();
    return this.page.url().split('/').at(-1)!;
  }

  async openTemplate(templateId: string) {
    await this.page.goto(getConsoleUrl(`/templates/${templateId}`));
    await expect(this.outline).toBeVisible();
  }

  async addSection(title: string) {
    await this.getButton('Add section').click();
    await this.inspector.getByLabel('Title').fill(title);
  }

  /** Appends a required field to the last section. `type` is a menu entry, such as `Number`. */
  async addField(type: string, label: string) {
    await this.getButton('Add field').last().click();
    await this.page.getByRole('menuitem', { name: type, exact: true }).click();
    await this.setLabel(label);
  }

  async addNestedField(label: string, templateName: string, { isRepeating = false } = {}) {
    await this.addField('Nested form', label);
    await this.chooseOption('Nested template', templateName);
    await this.inspector.getByRole('switch', { name: 'Repeating' }).setChecked(isRepeating);
  }

  async selectField(label: string) {
    await this.getField(label).getByText(label, { exact: true }).first().click();
  }

  async setLabel(label: string) {
    await this.inspector.getByLabel('Label').fill(label);
  }

  async chooseOption(selectName: string, optionName: string, scope = this.inspector) {
    await scope.getByRole('combobox', { name: selectName }).click();
    await this.page.getByRole('option', { name: optionName, exact: true }).click();
  }

  /** The action is due in 3 days and goes to an operator. */
  async addRule(actionTitle: string, condition: ConditionInput = {}) {
    await this.getButton('Add rule').click();
    const card = this.inspector.getByRole('group', { name: 'When the answer' }).last();
    await this.fillCondition(card, condition);
    await card.getByLabel('Create the action').fill(actionTitle);
  }

  async addCondition(sourceLabel: string, condition: ConditionInput = {}) {
    await this.getButton('Add condition').click();
    const card = this.inspector.getByRole('group', { name: 'Show only when' });
    await this.chooseOption('Earlier field', sourceLabel, card);
    await this.fillCondition(card, condition);
  }

  async enableSetting(name: 'Requires a countersignature' | 'Nested only') {
    await this.getButton('Settings').click();
    await this.page.getByRole('switch', { name }).check();
    await this.getButton('Save').click();
  }

  async waitUntilSaved() {
    await expect(this.page.getByText('Draft saved')).toBeVisible();
  }

  async publish(changeNote = '') {
    await this.getButton('Publish').click();
    const dialog = this.page.getByRole('dialog', { name: /^Publish version/ });
    await dialog.getByLabel('Change note').fill(changeNote);
    await dialog.getByRole('button', { name: 'Publish' }).click();
    await expect(this.page.getByText(/^Version \d+ published$/)).toBeVisible();
  }

  private async fillCondition(card: Locator, { operator, value }: ConditionInput) {
    if (operator) {
      await this.chooseOption('Comparison', operator, card);
    }
    if (value === undefined) {
      return;
    }
    if (await card.getByRole('combobox', { name: 'Value' }).isVisible()) {
      await this.chooseOption('Value', value, card);
    } else {
      await card.getByLabel('Value').fill(value);
    }
  }
}
