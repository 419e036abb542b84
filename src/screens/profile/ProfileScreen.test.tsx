import { DAY_MS, HOUR_MS } from '@rondel/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTeam } from '../../../test/support/createTeam';
import { renderApp } from '../../../test/support/renderApp';
import type { TestPhone } from '../../../test/support/TestPhone';

const LONG_FAILURE_WARNING = 'Sync has been failing for over 24 hours';

async function openProfile(phone: TestPhone) {
  await renderApp(phone);
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await screen.findByText('Sync now');
}

async function openProfileAfterFailure(hourCount: number) {
  const team = createTeam();
  const phone = await team.openPhone(team.operator);
  phone.network.setOffline(true);
  await phone.createForm(team);
  await phone.syncNow();
  team.advanceClocks(hourCount * HOUR_MS);
  await openProfile(phone);
}

describe('ProfileScreen', () => {
  it('does not warn after 23 hours of failed syncs', async () => {
    await openProfileAfterFailure(23);

    expect(screen.queryByText(LONG_FAILURE_WARNING)).toBeNull();
  });

  it('warns after 24 hours of failed syncs', async () => {
    await openProfileAfterFailure(24);

    expect(screen.getByText(LONG_FAILURE_WARNING)).toBeOnTheScreen();
  });

  it('warns about unsynced work before signing out', async () => {
    await openProfileAfterFailure(0);

    fireEvent.press(screen.getByText('Sign out'));

    expect(await screen.findByText(/^1 item has not reached the server/)).toBeOnTheScreen();
  });

  it('delivers a rejected message when the user regains access and tries again', async () => {
    const team = createTeam();
    const phone = await team.openPhone(team.operator);
    const form = await phone.createForm(team);
    await phone.syncNow();
    await phone.submitChange({
      type: 'message.create',
      projectId: form.projectId,
      entityId: form.id,
      payload: {
        targetType: 'submission',
        targetId: form.id,
        fieldId: null,
        text: 'Gauge is cracked',
        photo: null,
        mentionedUserIds: [],
      },
    });
    await phone.auth.signOut();
    team.server.updateUser(team.operator.id, { groupIds: [] });
    team.advanceClocks(15 * DAY_MS);
    await phone.signIn(team.operator);
    await openProfile(phone);
    fireEvent.press(await screen.findByText('1 item needs your attention'));
    team.server.updateUser(team.operator.id, { groupIds: [team.group.id] });

    fireEvent.press(await screen.findByText('Try again'));

    await screen.findByText('Sent');
    expect(await phone.listRecords('messages')).toMatchObject([{ text: 'Gauge is cracked' }]);
  });
});
