import { type ActionItem, buildActionTarget } from '@rondel/domain';
import { buildAction } from '@rondel/domain/testing';
import { render, screen, waitFor } from '@testing-library/react-native';
import { App } from '@/App';
import { createTeam } from '../../../test/support/createTeam';
import { pressText, syncPhones } from '../../../test/support/formScreen';
import type { TestPhone } from '../../../test/support/TestPhone';

/** Starts the app as a press on a system alert about `action` does. */
function launchFromAlert(phone: TestPhone, action: ActionItem) {
  jest.spyOn(phone.notifier, 'subscribeToPresses').mockImplementationOnce(listener => {
    listener({ ...buildActionTarget(action), kind: 'action_created' }, 'alert');
    return jest.fn();
  });
  render(<App adapters={phone.adapters} />);
}

/** The action is assigned to `operator`. */
async function openPhoneWithAction(userKey: 'operator' | 'colleague') {
  const team = createTeam();
  const action = buildAction({ projectId: team.project.id, assigneeId: team.operator.id });
  team.server.store.saveRecords({ actions: [action] });
  return { team, action, phone: await team.openPhone(team[userKey]) };
}

describe('ActionScreen', () => {
  it('opens from the alert that launched the app', async () => {
    const { phone, action } = await openPhoneWithAction('colleague');

    launchFromAlert(phone, action);

    expect(await screen.findByText('Replace the seal')).toBeOnTheScreen();
  });

  it('says so when the action is not on the phone', async () => {
    const { phone, action } = await openPhoneWithAction('colleague');

    launchFromAlert(phone, { ...action, id: 'missing' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('offers no status change to an operator who is not the assignee', async () => {
    const { phone, action } = await openPhoneWithAction('colleague');

    launchFromAlert(phone, action);

    await screen.findByText('Only the assignee or a team lead can update this action.');
    expect(screen.queryByText('Mark done')).toBeNull();
  });

  it('cannot be sent for verification while its photo is being saved', async () => {
    const { phone, action } = await openPhoneWithAction('operator');
    jest.spyOn(phone.fileStore, 'importFile').mockReturnValue(new Promise(jest.fn()));
    launchFromAlert(phone, action);

    await pressText('Mark done');
    await pressText('Gallery');

    await waitFor(() => expect(screen.getByLabelText('Send for verification')).toBeDisabled());
  });

  it('is marked done with a photo alone', async () => {
    const { phone, action } = await openPhoneWithAction('operator');
    launchFromAlert(phone, action);

    await pressText('Mark done');
    await pressText('Gallery');
    await screen.findByLabelText('Remove the photo');
    await waitFor(() => expect(screen.getByLabelText('Send for verification')).toBeEnabled());
    await pressText('Send for verification');
    await syncPhones(phone);

    expect(await screen.findByText('A team lead will verify this work.')).toBeOnTheScreen();
  });

  it('keeps a rejected message in the thread', async () => {
    const { team, phone, action } = await openPhoneWithAction('colleague');
    team.server.store.saveRecords({
      actions: [{ ...action, projectId: team.server.createProject().id }],
    });
    await phone.submitChange({
      type: 'message.create',
      projectId: action.projectId,
      entityId: action.id,
      payload: {
        targetType: 'action',
        targetId: action.id,
        fieldId: null,
        text: 'Part ordered',
        photo: null,
        mentionedUserIds: [],
      },
    });
    await phone.syncNow();

    launchFromAlert(phone, action);

    await screen.findByText('Not sent. See why.');
    expect(screen.getByText('Part ordered')).toBeOnTheScreen();
  });
});
