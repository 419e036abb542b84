import {
  createDocument,
  deleteDocument,
  getStudioSettings,
  removeUser,
  updateStudioSettings,
} from '@rondel/api-client';
import { addDays } from '@rondel/domain';
import {
  createTeamWithAction,
  markActionDone,
  openAction,
  openInbox,
} from '../../support/actionScreens';
import { expect, test } from '../../support/fixtures';
import { takePhoto } from '../../support/photoScreens';
import { openProject } from '../../support/projectScreens';
import { capturePhone } from './capturePhone';

const ACTION_TITLE = 'Replace the seal';

test('an action in each status', async ({ organisation, openPhone }) => {
  const team = await createTeamWithAction(organisation);
  const { client } = organisation;
  const { data: settings } = await getStudioSettings({ client });
  await updateStudioSettings({
    client,
    body: {
      ...settings,
      primaryColor: '#0B6E4F',
      homeTiles: ['overdue', 'my_actions', 'to_verify'],
    },
  });
  const bystander = await organisation.inviteUser('operator', 'Night Operator', {
    groupIds: [team.group.id],
  });
  const [phone, leadPhone, bystanderPhone] = await Promise.all([
    openPhone(team.operator),
    openPhone(team.lead),
    openPhone(bystander),
  ]);
  await bystanderPhone.openTab('Actions');
  await bystanderPhone.getButton('Show all actions').click();
  await openAction(bystanderPhone, ACTION_TITLE);
  await openAction(leadPhone, ACTION_TITLE);
  await openAction(phone, ACTION_TITLE);
  await capturePhone(phone, 'action-open', 'Start work');
  await capturePhone(leadPhone, 'action-open-lead', 'Start work');
  await phone.getButton('Start work').click();
  await capturePhone(phone, 'action-in-progress', 'In progress');
  await capturePhone(leadPhone, 'action-in-progress-lead', 'In progress');
  await capturePhone(bystanderPhone, 'action-in-progress-bystander', 'In progress');

  await phone.getButton('Mark done').click();
  await phone.getInput('What was done?').fill('New seal fitted. Ran it for 20 minutes, no drips.');
  await takePhoto(phone);
  await capturePhone(phone, 'action-done-sheet', phone.getButton('Remove the photo'));
  await phone.getButton('Send for verification').click();
  await capturePhone(phone, 'action-done', 'A team lead will verify this work.');
  await capturePhone(leadPhone, 'action-to-verify', 'Verify and close');
  await capturePhone(bystanderPhone, 'action-done-bystander', 'Done, to verify');

  await leadPhone.getButton('Back').click();
  await leadPhone.openTab('Projects');
  await capturePhone(leadPhone, 'projects-branded', leadPhone.getButton('1 To verify'));
  await leadPhone.getButton('1 To verify').click();
  await capturePhone(leadPhone, 'tile-to-verify', 'Done, to verify');
  await leadPhone.getText(ACTION_TITLE).click();

  await leadPhone.getButton('Reopen').click();
  await leadPhone.getButton('Reopen action').click();
  await capturePhone(leadPhone, 'action-reopen-sheet', 'This is required.');
  await leadPhone.getInput('Why is it being reopened?').fill('It drips again at full load.');
  await leadPhone.getButton('Reopen action').click();
  await capturePhone(phone, 'action-reopened', 'Reopened by Shift Lead');
  await capturePhone(leadPhone, 'action-reopened-lead', 'Reopened by Shift Lead');
  await capturePhone(bystanderPhone, 'action-reopened-bystander', 'Reopened by Shift Lead');

  await markActionDone(phone, 'Gland tightened.');
  await leadPhone.getButton('Verify and close').click();
  await capturePhone(leadPhone, 'action-verified-lead', 'Verified');
  await capturePhone(phone, 'action-verified', 'Verified');
  await capturePhone(bystanderPhone, 'action-verified-bystander', 'Verified');
  await leadPhone.getButton('History').click();
  await capturePhone(leadPhone, 'history-status-changes', 'Today');
});

test('actions for a bystander', async ({ organisation, openPhone }) => {
  const { group } = await createTeamWithAction(organisation);
  const phone = await openPhone(
    await organisation.inviteUser('operator', 'Night Operator', { groupIds: [group.id] }),
  );
  await phone.openTab('Actions');
  await capturePhone(phone, 'actions-no-match', 'Nothing is assigned to you');
  await phone.getButton('Show all actions').click();
  await openAction(phone, ACTION_TITLE);
  await capturePhone(phone, 'action-open-bystander', /^Only the assignee/);

  await phone.getButton('Pump inspection').click();
  await phone.getButton('Messages').click();
  await capturePhone(phone, 'messages-empty', 'No messages yet');

  await phone.restartApp();
  await phone.openTab('Actions');
  await phone.getButton('New action').click();
  await capturePhone(phone, 'action-new', 'Raise action');
});

test('messages and unsynced work', async ({ organisation, openPhone }) => {
  const { operator, leadApi, action } = await createTeamWithAction(organisation);
  const formId = action.sourceSubmissionId!;
  await leadApi.pushChanges([
    {
      type: 'message.create',
      projectId: action.projectId,
      entityId: formId,
      payload: {
        targetType: 'submission',
        targetId: formId,
        fieldId: null,
        text: '@Day Operator can you send a photo of the seal?',
        photo: null,
        mentionedUserIds: [operator.id],
      },
    },
  ]);
  const phone = await openPhone(operator);
  await openInbox(phone);
  await phone.getButton(/^You were mentioned/).click();
  await expect(phone.getText(/can you send a photo/)).toBeVisible();
  await phone.setSwitch('Offline', true);
  await phone.getButton('Add a photo').click();
  await takePhoto(phone);
  await phone.getInput('Write a message').fill('Here it is @');
  await capturePhone(phone, 'messages-mention-picker', phone.getButton('Shift Lead'));
  await phone.getButton('Shift Lead').click();
  await phone.getButton('Send').click();
  await capturePhone(phone, 'messages-queued', 'Queued');
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await phone.getButton('Sync now').click();
  await capturePhone(phone, 'profile-pending-uploads', /^Could not sync/);

  await phone.page.clock.setSystemTime(addDays(new Date().toISOString(), 2));
  await phone.restartApp();
  await phone.openTab('Profile');
  await capturePhone(phone, 'profile-24-hour-warning', /failing for over 24 hours/);
  await phone.getButton(/^Language/).click();
  await capturePhone(phone, 'profile-language', 'Français');
  await phone.getButton('Close').click();
  await phone.getButton('Sign out').click();
  await capturePhone(phone, 'profile-sign-out-warning', 'You have unsynced work');
  await phone.getButton('Cancel').click();

  await phone.page.clock.setSystemTime(new Date());
  await phone.selectSetting('Delay', 'Timeout');
  await phone.setSwitch('Offline', false);
  await phone.restartApp();
  await phone.openTab('Profile');
  await capturePhone(phone, 'profile-syncing', 'Syncing…');

  await phone.selectSetting('Refusal', 'HTTP 403');
  await phone.selectSetting('Delay', 'None');
  await phone.restartApp();
  await phone.openTab('Profile');
  await capturePhone(phone, 'profile-needs-attention', /needs? your attention/);
  await openInbox(phone);
  await phone.getButton(/^You were mentioned/).click();
  await capturePhone(phone, 'messages-rejected', 'Not sent. See why.');
  await phone.getButton('Not sent. See why.').click();
  await capturePhone(phone, 'profile-rejected-changes', 'Message not sent');
});

test('a notification whose item is gone', async ({ organisation, openPhone }) => {
  const { operator, project } = await createTeamWithAction(organisation);
  const { client } = organisation;
  const { data: document } = await createDocument({
    client,
    path: { projectId: project.id },
    query: { title: 'Lockout procedure' },
    body: { file: new Blob(['%PDF-1.4\n%%EOF\n']) },
  });
  await deleteDocument({ client, path: { projectId: project.id, id: document.id } });
  const phone = await openPhone(operator);
  await openInbox(phone);
  await capturePhone(phone, 'notifications-unavailable', 'No longer available');
});

test('work whose assignee has left', async ({ organisation, openPhone }) => {
  const { operator, lead, project, templateId } = await createTeamWithAction(organisation);
  await organisation.assignForm(project.id, templateId, { assigneeId: operator.id });
  await removeUser({ client: organisation.client, path: { id: operator.id } });
  const phone = await openPhone(lead);
  await openProject(phone);
  await capturePhone(phone, 'project-reassignment-notice', /^2 open items/);
  await phone.getButton(/^2 open items/).click();
  await capturePhone(phone, 'reassignment', /^Their assignees have left/);

  await phone.getButton(/^Replace the seal/).click();
  await capturePhone(phone, 'action-assignee-left', /^Nobody on the project/);
  await phone.getButton(/^Assignee/).click();
  await capturePhone(phone, 'action-reassign-sheet', 'Reassign');
  await phone.getButton('Close').click();
  await phone.getButton(/^Due/).click();
  await capturePhone(phone, 'action-due-date-sheet', 'Move the due date');
});
