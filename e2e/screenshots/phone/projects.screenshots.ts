import { TEST_LOGINS } from '../../../dev/testLogins';
import { openInbox } from '../../support/actionScreens';
import { expect, test } from '../../support/fixtures';
import { chooseAnswer, openNestedForm } from '../../support/formScreens';
import {
  getFormCards,
  openForm,
  openProject,
  openResource,
  searchForms,
  startForm,
} from '../../support/projectScreens';
import { capturePhone } from './capturePhone';

// These phones share the sample plant, so each goes offline before it changes anything.

const PROJECT_NAME = 'Pump house overhaul';

test('projects, documents and equipment', async ({ openPhone }) => {
  const phone = await openPhone();
  const documentDownload = phone.page.waitForResponse(
    response => response.url().includes('/api/media/') && response.ok(),
    { timeout: 0 },
  );
  await phone.signIn(TEST_LOGINS.operator.email);
  await documentDownload;
  await capturePhone(phone, 'projects-synced', 'Synced');
  for (const tile of ['Due today', 'Overdue', 'My drafts', 'My actions']) {
    await phone.getButton(new RegExp(`^\\d+ ${tile}$`)).click();
    await capturePhone(
      phone,
      `tile-${tile.toLowerCase().replace(' ', '-')}`,
      phone.getButton('Back'),
    );
    await phone.getButton('Back').click();
  }

  await phone.getButton(/^\d+ Overdue$/).click();
  await phone
    .getButton(/days? overdue$/)
    .first()
    .click();
  await capturePhone(phone, 'action-overdue', 'Source answer');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();

  await phone.setSwitch('Offline', true);
  await phone.getButton(`Add ${PROJECT_NAME} to favourites`).click();
  await expect(phone.getText('Favourites')).toBeVisible();
  await openProject(phone, PROJECT_NAME);
  await openForm(phone, 'P-101');
  await capturePhone(phone, 'form-resumed', 'Submit');
  await chooseAnswer(phone, 'Is the shaft seal free of leaks?', 'No');
  await phone.screen.getByRole('radio', { name: /^Mechanical/ }).click();
  await capturePhone(phone, 'form-action-rule', /Signing creates an action/);
  await openNestedForm(phone, 'Discharge valve');
  await capturePhone(phone, 'form-nested', /^Valve type/);
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await capturePhone(phone, 'project-forms', getFormCards(phone));

  await phone.getButton('New form').click();
  await capturePhone(phone, 'project-template-chooser', 'New');
  await phone.getInput('Search templates').fill('pump');
  await capturePhone(phone, 'project-template-search', phone.getButton('Clear'));
  await phone.getButton('Back').click();
  await phone.openTab('Actions');
  await capturePhone(phone, 'project-actions', 'New action');
  await phone.openTab('Execution');
  await capturePhone(phone, 'project-execution', 'Isolate the motor');
  await phone.getButton(/^Centrifugal/).click();
  await capturePhone(phone, 'form-read-only-draft', /Read-only$/);
  await phone.getButton('Back').click();
  await phone.getButton(/^Documents and equipment/).click();
  await capturePhone(phone, 'project-resources', 'Documents');
  await phone.getButton('Close').click();

  await openResource(phone, 'Documents');
  await capturePhone(phone, 'documents', 'P-101 isolation points');
  // The document has never been opened, so only the prefetch can have stored it.
  await Promise.all([phone.page.waitForEvent('popup'), phone.getButton(/^P-101/).click()]);
  await phone.getButton('Back').click();

  await openResource(phone, 'Equipment');
  await capturePhone(phone, 'equipment-list', /Standby pump/);
  await phone.getButton(/^P-101/).click();
  await capturePhone(phone, 'equipment-activity', 'Activity');
  await phone.openTab('Readings');
  await capturePhone(phone, 'equipment-readings', 'Bearing temperature');
  await startForm(phone, 'Lockout and tagout');
  await capturePhone(phone, 'form-with-equipment', phone.getButton(/^Equipment, P-101/));
  await phone.getButton(/^Equipment, P-101/).click();
  await capturePhone(phone, 'form-equipment-picker', 'No equipment');

  await phone.restartApp();
  await capturePhone(phone, 'projects-offline', 'Unsynced');
});

test('the other tabs and the inbox', async ({ openPhone }) => {
  const phone = await openPhone(TEST_LOGINS.lead);
  await phone.openTab('Actions');
  await capturePhone(phone, 'actions-all', /^Reopened|^Open/);
  await phone.getButton('All projects').click();
  await capturePhone(phone, 'actions-project-filter', phone.getButton('Close'));
  await phone.getButton('Close').click();

  await phone.openTab('Calendar');
  await phone.screen.getByRole('radio', { name: /work/ }).first().click();
  await capturePhone(phone, 'calendar-month', /^(Form|Action) ·/);
  await phone.openTab('Day');
  await capturePhone(phone, 'calendar-day', phone.getButton('Next day'));
  await phone.openTab('Month');
  await phone.getButton('Next month').click({ clickCount: 3 });
  await capturePhone(phone, 'calendar-nothing-due', 'Nothing due on this day');

  await phone.openTab('Profile');
  await capturePhone(phone, 'profile-synced', 'Everything is synced');

  await phone.openTab('Search');
  await capturePhone(phone, 'search-recent', 'Recent forms');
  await searchForms(phone, 'crane');
  await capturePhone(phone, 'search-no-match', 'No match');
  await phone.page.route(/\/api\/search/, route => route.abort());
  await searchForms(phone, 'lockout');
  await capturePhone(phone, 'search-unreachable', /^Older forms could not be searched/);
  await phone.setSwitch('Offline', true);
  await searchForms(phone, 'valve');
  await capturePhone(phone, 'search-offline', /^In Centrifugal/);

  await phone.openTab('Projects');
  await openInbox(phone);
  await capturePhone(phone, 'notifications-unread', 'Mark all as read');
  await phone.getButton('Mark all as read').click();
  await expect(phone.getButton('Mark all as read')).toBeHidden();
  await phone.setSwitch('Deny notifications', true);
  await phone.getButton(/^Allow alerts/).click();
  await capturePhone(phone, 'notifications-read-and-denied', 'Alerts are blocked on this phone');

  await phone.getButton('Back').click();
  await openProject(phone, PROJECT_NAME);
  await phone.getButton('Search this project').click();
  await searchForms(phone, 'p-101');
  await capturePhone(phone, 'search-project', 'Results');
});
