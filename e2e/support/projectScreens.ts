import { expect } from '@playwright/test';
import type { Phone } from './Phone';

export function getProjectCards(phone: Phone) {
  return phone.screen.getByRole('button').and(phone.screen.getByTestId('project-card'));
}

/** The form cards of the visible list. */
export function getFormCards(phone: Phone) {
  return phone.screen.getByRole('button').and(phone.screen.getByTestId('submission-card'));
}

/** From the Projects tab. */
export async function openProject(phone: Phone, projectName = 'Pump house') {
  await getProjectCards(phone).filter({ hasText: projectName }).click();
  await expect(phone.getButton('New form')).toBeVisible();
}

/** From a project's Forms tab. */
export async function startForm(phone: Phone, templateName = 'Pump inspection') {
  await phone.getButton('New form').click();
  await phone.screen.getByTestId('template-card').filter({ hasText: templateName }).click();
  await expect(phone.getInput('Search templates')).toBeHidden();
}

/** Opens the first form of the visible list whose card contains `text`. */
export async function openForm(phone: Phone, text = 'Pump inspection') {
  await getFormCards(phone).filter({ hasText: text }).first().click();
}

/** From the Search tab or a project's search. */
export async function searchForms(phone: Phone, text: string) {
  await phone.getInput('Name, reference, equipment').fill(text);
}

/** From a project. */
export async function openResource(phone: Phone, name: 'Documents' | 'Equipment') {
  await phone.getButton(/^Documents and equipment/).click();
  await phone.screen.getByRole('dialog').getByRole('button', { name }).click();
}
