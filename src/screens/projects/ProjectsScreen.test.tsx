import { buildField, buildTemplateContent } from '@rondel/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { createTeam } from '../../../test/support/createTeam';
import { pressText, syncPhones } from '../../../test/support/formScreen';
import { renderApp } from '../../../test/support/renderApp';
import type { TestPhone } from '../../../test/support/TestPhone';

describe('Projects tab', () => {
  it('tells a user without a project whom to ask', async () => {
    const team = createTeam();

    await renderApp(await team.openPhone(team.server.inviteUser({ groupIds: [] })));

    expect(
      await screen.findByText('No project assigned yet — ask your administrator.'),
    ).toBeOnTheScreen();
  });

  it('offers a retry when the first sync fails', async () => {
    const team = createTeam();
    const pullRoute = jest.spyOn(team.server.routes, 'GET /sync').mockReturnValue({ status: 503 });
    await renderApp(await team.openPhone(team.operator));
    pullRoute.mockRestore();

    await pressText('Try again');

    expect(await screen.findByText('Pump house')).toBeOnTheScreen();
  });

  it('counts the changes that wait for a connection', async () => {
    const team = createTeam();
    const phone = await team.openPhone(team.operator);
    phone.network.setOffline(true);
    await phone.createForm(team);

    await renderApp(phone);

    expect(await screen.findByText('Offline · 1 pending')).toBeOnTheScreen();
  });

  it("opens a lead's countersign queue from its tile", async () => {
    const team = createTeam(buildTemplateContent({ requiresCountersign: true }));
    const operatorPhone = await team.openPhone(team.operator);
    const form = await operatorPhone.createForm(team);
    await operatorPhone.saveAnswers(form, { seal: 'yes' });
    await operatorPhone.signForm(form);
    await operatorPhone.syncNow();
    await renderApp(await team.openPhone(team.lead));

    await pressText('To countersign');

    expect(await screen.findByTestId('submission-card')).toHaveTextContent(
      /Submitted.*Pump inspection/,
    );
  });
});

describe('Project screen', () => {
  it("lists a removed user's draft for a lead to reassign", async () => {
    const team = createTeam();
    const phone = await team.openPhone(team.lead);
    await phone.createForm(team, { assigneeId: team.colleague.id });
    await phone.syncNow();
    team.server.setUserRemoved(team.colleague.id, true);
    await renderApp(phone);
    await pressText('Pump house');

    await pressText('1 open item is assigned to someone who has left the project.');

    await screen.findByText(/^Their assignees have left/);
    expect(await screen.findByTestId('submission-card')).toHaveTextContent(/Night Operator/);
  });
});

describe('Template chooser', () => {
  async function findTemplateCard() {
    await pressText('Pump house');
    await pressText('New form');
    return screen.findByTestId('template-card');
  }

  /** Also finishes the sync that the new draft starts, which would otherwise redraw outside `act`. */
  async function waitForDraft(phone: TestPhone) {
    await screen.findByText('Submit');
    await syncPhones(phone);
  }

  it("freezes a nested template's latest version in the draft", async () => {
    const server = new InMemoryServer();
    const { templateId } = server.publishTemplate(buildTemplateContent());
    server.publishTemplate(buildTemplateContent(), templateId);
    const fields = [buildField({ type: 'nested', nestedTemplateId: templateId })];
    const team = createTeam(buildTemplateContent({ fields }), server);
    const phone = await team.openPhone(team.operator);
    await renderApp(phone);

    const card = await findTemplateCard();
    await act(async () => void fireEvent.press(card));
    await waitForDraft(phone);

    expect(await phone.listRecords('submissions')).toMatchObject([
      { nestedVersions: { [templateId]: 2 } },
    ]);
  });

  it('creates one draft for a double tap', async () => {
    const team = createTeam();
    const phone = await team.openPhone(team.operator);
    await renderApp(phone);
    const card = await findTemplateCard();

    await act(async () => {
      fireEvent.press(card);
      fireEvent.press(card);
    });
    await waitForDraft(phone);

    expect(await phone.listRecords('submissions')).toHaveLength(1);
  });
});
