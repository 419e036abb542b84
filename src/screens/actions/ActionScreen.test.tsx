import { type ActionItem, buildActionTarget } from '@rondel/domain';
import { buildAction } from '@rondel/domain/testing';
import { configure, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { createTeam } from '../../../test/support/createTeam';
// Configures the query cache's timers and notifications for Jest.
import '../../../test/support/renderApp';
import type { TestPhone } from '../../../test/support/TestPhone';

configure({ asyncUtilTimeout: 15_000 });

/** Starts the app as a press on a system alert about `action` does. */
function launchFromAlert(phone: TestPhone, action: ActionItem) {
  jest.spyOn(phone.notifier, 'subscribeToPresses').mockImplementationOnce(listener => {
    listener({ ...buildActionTarget(action), kind: 'action_created' }, 'alert');
    return jest.fn();
  });
  render(<App adapters={phone.adapters} />);
}

async function openColleaguePhone() {
  const team = createTeam();
  const action = buildAction({ projectId: team.project.id, assigneeId: team.operator.id });
  team.server.store.saveRecords({ actions: [action] });
  return { team, action, phone: await team.openPhone(team.colleague) };
}

describe('ActionScreen', () => {
  it('opens from the alert that launched the app', async () => {
    const { phone, action } = await openColleaguePhone();

    launchFromAlert(phone, action);

    expect(await screen.findByText('Replace the seal')).toBeOnTheScreen();
  });

  it('says so when the action is not on the phone', async () => {
    const { phone, action } = await openColleaguePhone();

    launchFromAlert(phone, { ...action, id: 'missing' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('offers no status change to an operator who is not the assignee', async () => {
    const { phone, action } = await openColleaguePhone();

    launchFromAlert(phone, action);

    await screen.findByText('Only the assignee or a team lead can update this action.');
    expect(screen.queryByText('Mark done')).toBeNull();
  });

  it('keeps a rejected message in the thread', async () => {
    const { team, phone, action } = await openColleaguePhone();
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
