import { fireEvent, screen } from '@testing-library/react-native';
import { createTeam } from '../../../test/support/createTeam';
import { renderApp } from '../../../test/support/renderApp';

/** Opens the Search tab of a phone that holds one draft "Pump inspection". */
async function openSearchTab() {
  const team = createTeam();
  const phone = await team.openPhone(team.operator);
  const draft = await phone.createForm(team);
  await renderApp(phone);
  fireEvent.press(screen.getByRole('tab', { name: 'Search' }));
  const field = await screen.findByPlaceholderText('Name, reference, equipment');
  return { routes: team.server.routes, draft, field };
}

describe('Search tab', () => {
  it("adds the server's older forms without repeating those on the phone", async () => {
    const { routes, draft, field } = await openSearchTab();
    const summary = {
      ...draft,
      projectName: 'Pump house',
      templateName: 'Pump inspection',
      parentTemplateName: null,
      equipmentTag: null,
      equipmentName: null,
    };
    const oldSummary = { ...summary, id: '00000000-0000-4000-8000-003cc77483a1' };
    routes['GET /search'] = () => ({ body: { items: [summary, oldSummary] } });

    fireEvent.changeText(field, 'pump');
    await screen.findByText('7K3Q-90X1');

    expect(screen.getAllByTestId('submission-card')).toHaveLength(2);
  });

  it("keeps the phone's results and says so when the server fails", async () => {
    const { routes, field } = await openSearchTab();
    routes['GET /search'] = () => ({ status: 503 });

    fireEvent.changeText(field, 'pump');
    await screen.findByText(/^Older forms could not be searched/);

    expect(screen.getAllByTestId('submission-card')).toHaveLength(1);
  });
});
