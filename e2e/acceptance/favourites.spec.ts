import { buildTemplateContent } from '@rondel/domain/testing';
import { expect, test } from '../support/fixtures';
import { getProjectCards } from '../support/projectScreens';

test('a starred project appears first, and stays first after a restart', async ({
  organisation,
  openPhone,
}) => {
  const { operator, group } = await organisation.createTeam(buildTemplateContent());
  await organisation.createProject({ name: 'Warehouse', groupIds: [group.id] });
  const phone = await openPhone(operator);
  await expect(getProjectCards(phone)).toContainText(['Pump house', 'Warehouse']);

  await phone.getButton('Add Warehouse to favourites').click();
  await expect(getProjectCards(phone)).toContainText(['Warehouse', 'Pump house']);

  await phone.restartApp();
  await expect(getProjectCards(phone)).toContainText(['Warehouse', 'Pump house']);
});
