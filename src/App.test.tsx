import { act, screen } from '@testing-library/react-native';
import { createTeam } from '../test/support/createTeam';
import { renderApp } from '../test/support/renderApp';

describe('App', () => {
  it('returns to sign-in once a removed user has delivered their work', async () => {
    const team = createTeam();
    const phone = await team.openPhone(team.operator);
    const form = await phone.createForm(team);
    await phone.saveAnswers(form, { seal: 'yes' });
    await phone.signForm(form);
    await renderApp(phone);

    await act(async () => {
      team.server.setUserRemoved(team.operator.id, true);
      await phone.syncNow();
    });

    expect(await screen.findByLabelText(/email/i)).toBeOnTheScreen();
    expect(team.server.store.tables.media.size).toBe(1);
  });
});
