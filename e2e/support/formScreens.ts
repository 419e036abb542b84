import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export function getFieldCard(phone: Phone, label: string) {
  return phone.filterVisible(phone.screen.getByTestId('field-card')).filter({ hasText: label });
}

export function getFormProgress(phone: Phone) {
  return phone.screen.getByRole('progressbar', { name: 'Required fields answered' });
}

/** The card with a read-only form's status, sync state and score. */
export function getFormStatus(phone: Phone) {
  return phone.filterVisible(phone.screen.getByTestId('form-status'));
}

/** Scrolls down until the virtualised list has drawn the field, and returns its card. */
export async function scrollToField(phone: Phone, label: string) {
  const card = getFieldCard(phone, label);
  const list = phone.filterVisible(phone.screen.getByTestId('form-fields'));
  await expect(getFieldCard(phone, '').first()).toBeVisible();
  await expect(async () => {
    if ((await card.count()) === 0) {
      await list.evaluate(element => (element.scrollTop += element.clientHeight / 2));
    }
    await expect(card).toBeVisible({ timeout: 250 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await card.scrollIntoViewIfNeeded();
  return card;
}

/** Answers a three-way field, or a choice field whose options are inline. */
export async function chooseAnswer(phone: Phone, label: string, option: string) {
  const radio = (await scrollToField(phone, label)).getByRole('radio', {
    name: option,
    exact: true,
  });
  await radio.click();
  await expect(radio).toBeChecked();
}

export async function typeAnswer(phone: Phone, label: string, text: string) {
  await (await scrollToField(phone, label)).getByRole('textbox').fill(text);
}

export async function openNestedForm(phone: Phone, label: string) {
  await (await scrollToField(phone, label)).getByTestId('nested-form').click();
  await expect(getFieldCard(phone, label)).toBeHidden();
}

export async function runFormCommand(phone: Phone, name: string) {
  await phone.getButton('Form options').click();
  await phone.screen.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

export async function drawSignature(phone: Phone, padLabel = 'Signature pad') {
  const { mouse } = phone.page;
  const pad = phone.screen.getByRole('img', { name: padLabel });
  await pad.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await pad.boundingBox())!;
  await mouse.move(x + width * 0.15, y + height * 0.7);
  await mouse.down();
  for (const step of [1, 2, 3, 4, 5]) {
    await mouse.move(x + width * (0.15 + step * 0.13), y + height * (step % 2 ? 0.3 : 0.7), {
      steps: 3,
    });
  }
  await mouse.up();
}

/** From a complete draft. Ends on the confirmation, whose buttons are "View form" and "Done". */
export async function signForm(phone: Phone) {
  await phone.getButton('Submit').click();
  await drawSignature(phone);
  await phone.getButton('Sign and submit').click();
  await expect(phone.getText('Form signed')).toBeVisible();
}

/** From a submitted form. Ends on the confirmation. */
export async function countersignForm(phone: Phone) {
  await phone.getButton('Countersign').click();
  await drawSignature(phone);
  await phone.getButton('Countersign').click();
  await expect(phone.getText('Form countersigned')).toBeVisible();
}
