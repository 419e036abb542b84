import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../support/fixtures';
import { getFieldCard, runFormCommand, typeAnswer } from '../support/formScreens';
import { openForm, openProject } from '../support/projectScreens';
import { listServerForms } from '../support/serverRecords';

test('keeps the later of two offline edits, and the earlier one in History', async ({
  organisation,
  openPhone,
}) => {
  const field = buildField({ id: 'pressure', label: 'Pressure', type: 'number', unit: 'bar' });
  const { operator, lead, project, templateId } = await organisation.createTeam(
    buildTemplateContent({ fields: [field] }),
  );
  await organisation.assignForm(project.id, templateId);
  const [earlierPhone, laterPhone] = await Promise.all([openPhone(operator), openPhone(lead)]);
  for (const [phone, text] of [
    [earlierPhone, '5'],
    [laterPhone, '7'],
  ] as const) {
    await openProject(phone);
    await openForm(phone);
    await phone.setSwitch('Offline', true);
    await typeAnswer(phone, 'Pressure', text);
    await phone.getInput('Pressure').blur();
    await expect(phone.getText('Saved on this phone')).toBeVisible();
  }

  for (const phone of [laterPhone, earlierPhone]) {
    await phone.setSwitch('Offline', false);
    await expect(phone.getText('Saved and synced')).toBeVisible();
  }

  expect(await listServerForms(project.id)).toEqual([
    { status: 'draft', answers: { pressure: 7 } },
  ]);
  await expect(earlierPhone.getInput('Pressure')).toHaveValue('7');
  await expect(getFieldCard(earlierPhone, 'Pressure')).toContainText('Shift Lead');
  await expect(earlierPhone.getButton(/Conflict resolved/)).toBeVisible();
  await laterPhone.getButton(/Conflict resolved/).click();
  await expect(laterPhone.screen.getByRole('dialog')).toContainText(
    /Shift Lead.*7 bar.*Day Operator.*5 bar/,
  );
  await runFormCommand(earlierPhone, 'History');
  await expect(earlierPhone.getText('5 bar')).toBeVisible();
});
