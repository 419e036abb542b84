import { formatReference } from '@rondel/domain';
import { buildField, buildRule, buildSubmission } from '@rondel/domain/testing';
import { screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import {
  createDraft,
  pressLabel,
  pressText,
  renderDraft,
  renderForm,
  runFormCommand,
  syncPhones,
  typeAnswer,
} from '../../../test/support/formScreen';

async function createSignedForm(content?: Parameters<typeof createDraft>[0]) {
  const draft = await createDraft(content);
  await draft.phone.saveAnswers(draft.form, { seal: 'yes' });
  await draft.phone.signForm(draft.form);
  await draft.phone.syncNow();
  return draft;
}

async function renderAsLead({ team, phone, form }: Awaited<ReturnType<typeof createDraft>>) {
  await phone.syncNow();
  const leadPhone = await team.openPhone(team.lead);
  await renderForm(leadPhone, form.id);
  return leadPhone;
}

describe('an operator', () => {
  it('discards their own draft', async () => {
    const { phone, form } = await renderDraft();

    await runFormCommand('Discard draft');
    await pressText('Discard');

    expect((await phone.getRecord('submissions', form.id)).status).toBe('archived');
  });

  it('cannot discard a draft with a failing answer', async () => {
    const { phone, form } = await createDraft();
    await phone.saveAnswers(form, { seal: 'no' });
    await renderForm(phone, form.id);

    await pressLabel('Form options');

    expect(screen.getByText('History')).toBeOnTheScreen();
    expect(screen.queryByText('Discard draft')).toBeNull();
  });

  it('starts a correction that links to its original and back', async () => {
    const { phone, form } = await createSignedForm();
    await renderForm(phone, form.id);

    await runFormCommand('Correct this form');
    await typeAnswer('What needs correcting?', 'Wrong pump');
    await pressText('Start correction');
    await pressText(`Correction of ${formatReference(form.id)}`);

    expect(await screen.findByText('Correction in progress')).toBeOnTheScreen();
  });

  it('gets back the reason that they typed into a dismissed prompt', async () => {
    const { phone, form } = await createSignedForm();
    await renderForm(phone, form.id);
    await runFormCommand('Correct this form');
    await typeAnswer('What needs correcting?', 'Wrong pump');

    await pressLabel('Close');
    await runFormCommand('Correct this form');

    expect(await screen.findByDisplayValue('Wrong pump')).toBeOnTheScreen();
  });

  it('finds a reviewed conflict in the scrolling list, not pinned, after a restart', async () => {
    const { team, phone, form } = await createDraft();
    await phone.syncNow();
    const colleaguePhone = await team.openPhone(team.colleague);
    await phone.saveAnswers(form, { seal: 'yes' });
    await colleaguePhone.saveAnswers(form, { seal: 'no' });
    await syncPhones(colleaguePhone, phone);
    await renderForm(phone, form.id);
    await pressText('Conflict resolved');
    await pressText('Done');

    screen.unmount();
    await phone.restartApp();
    await renderForm(phone, form.id);

    const list = within(screen.getByTestId('form-fields'));
    expect(await list.findByText('Conflict resolved')).toBeOnTheScreen();
  });

  it('sees a photo that a signature left out once', async () => {
    const fields = [buildField({ id: 'photos', type: 'photo', required: false })];
    const { team, phone, form } = await createDraft({ fields });
    await phone.syncNow();
    const colleaguePhone = await team.openPhone(team.colleague);
    await phone.signForm(form);
    await colleaguePhone.addPhoto(form, 'photos');
    await syncPhones(phone, colleaguePhone);
    await renderForm(colleaguePhone, form.id);

    await pressText('1 answer is not in this form');

    expect(await screen.findAllByLabelText('Photo 1 of 1')).toHaveLength(1);
  });

  it('gets a correction prefilled with the answer that a signature left out', async () => {
    const { team, phone, form } = await createDraft();
    await phone.syncNow();
    const colleaguePhone = await team.openPhone(team.colleague);
    await phone.saveAnswers(form, { seal: 'yes' });
    await phone.signForm(form);
    await colleaguePhone.saveAnswers(form, { seal: 'no' });
    await syncPhones(phone, colleaguePhone);
    await renderForm(colleaguePhone, form.id);

    await pressText('1 answer is not in this form');
    await pressText('Correct with this answer');
    await typeAnswer('What needs correcting?', 'The seal leaks');
    await pressText('Start correction');

    expect(await screen.findByRole('radio', { name: 'No' })).toBeChecked();
  });
});

describe('a lead', () => {
  it('reassigns a draft with a due date', async () => {
    const draft = await createDraft();
    const leadPhone = await renderAsLead(draft);

    await runFormCommand('Reassign or change due date');
    await pressLabel(/, Day Operator$/);
    await pressText('Night Operator');
    await pressText('Tomorrow');
    await pressText('Save');

    expect(await screen.findByText(/Due tomorrow/)).toBeOnTheScreen();
    expect((await leadPhone.getRecord('submissions', draft.form.id)).assigneeId).toBe(
      draft.team.colleague.id,
    );
  });

  it('requests a correction from the signer', async () => {
    const signedForm = await createSignedForm({ requiresCountersign: true });
    const leadPhone = await renderAsLead(signedForm);

    await pressText('Request a correction');
    await typeAnswer('What needs correcting?', 'Check the seal again');
    await pressText('Send request');

    await screen.findByText('Correction in progress');
    expect(await leadPhone.listRecords('submissions')).toContainEqual(
      expect.objectContaining({
        correctionReason: 'Check the seal again',
        assigneeId: signedForm.team.operator.id,
      }),
    );
  });

  it('archives a signed form with a reason', async () => {
    await renderAsLead(await createSignedForm());

    await runFormCommand('Archive form');
    await typeAnswer('Reason', 'Entered twice');
    await pressText('Archive');

    expect(await screen.findByText('This form is archived')).toBeOnTheScreen();
    expect(screen.getByText('Entered twice')).toBeOnTheScreen();
  });

  it('cannot countersign until the photos have arrived', async () => {
    const fields = [buildField({ id: 'photos', label: 'Photos', type: 'photo' })];
    const draft = await createDraft({ fields, requiresCountersign: true });
    const { mediaId } = await draft.phone.addPhoto(draft.form, 'photos');
    await draft.phone.signForm(draft.form);
    await draft.phone.syncNow();
    const storedMedia = draft.team.server.store.tables.media;
    const photoFile = storedMedia.get(mediaId)!;
    storedMedia.delete(mediaId);

    await renderAsLead(draft);
    expect(screen.getByLabelText('Countersign')).toBeDisabled();
    await screen.findByText(/uploading/i);

    storedMedia.set(mediaId, photoFile);
    await waitFor(() => expect(screen.getByLabelText('Countersign')).toBeEnabled());
  });
});

describe('a form that names equipment', () => {
  async function renderSecondInspection() {
    const { team, phone } = await createDraft({
      fields: [
        buildField(),
        buildField({ id: 'pressure', label: 'Pressure', type: 'number', unit: 'bar' }),
      ],
      rules: [buildRule()],
    });
    const pump = {
      id: randomUUID(),
      projectId: team.project.id,
      tag: 'P-101',
      name: 'Feed pump',
      location: '',
      isRetired: false,
    };
    team.server.store.saveRecords({ equipment: [pump] });
    await phone.syncNow();
    const firstForm = await phone.createForm(team, { equipmentId: pump.id });
    await phone.saveAnswers(firstForm, { seal: 'no', pressure: 4.2 });
    await phone.signForm(firstForm);
    await renderForm(phone, (await phone.createForm(team, { equipmentId: pump.id })).id);
  }

  it('shows the previous reading', async () => {
    await renderSecondInspection();

    expect(await screen.findByText(/^Previous reading: 4.2 bar/)).toBeOnTheScreen();
  });

  it('shows a check’s open action as already reported', async () => {
    await renderSecondInspection();

    expect(await screen.findByText('Already reported')).toBeOnTheScreen();
  });

  it('names its equipment on an action raised from a field', async () => {
    await renderSecondInspection();

    await pressLabel('Options for Pressure');
    await pressText('Raise an action');

    await screen.findByLabelText('What needs to be done?');
    expect(await screen.findByLabelText('Equipment, P-101 · Feed pump')).toBeOnTheScreen();
  });
});

describe('a read-only form', () => {
  it('shows a draft’s answers without inputs', async () => {
    const { phone, form } = await createDraft();
    await phone.saveAnswers(form, { seal: 'no' });

    await renderForm(phone, form.id, { isReadOnly: true });

    expect(screen.getByText('No')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  it('scores the passing checks, leaving out N/A', async () => {
    const { phone, form } = await createDraft({
      fields: ['a', 'b', 'c'].map(id => buildField({ id })),
    });
    await phone.saveAnswers(form, { a: 'yes', b: 'no', c: 'na' });
    await phone.signForm(form);

    await renderForm(phone, form.id);

    expect(screen.getByText('50%')).toBeOnTheScreen();
  });

  it('comes from the server when it is not on the phone', async () => {
    const { team, phone } = await createDraft();
    const { project, template } = team;
    const oldForm = buildSubmission({
      id: randomUUID(),
      projectId: project.id,
      templateId: template.templateId,
      status: 'signed',
      answers: { seal: 'yes' },
    });
    team.server.routes['GET /submissions/:id'] = () => ({
      body: { submissions: [oldForm], templates: [template] },
    });

    await renderForm(phone, oldForm.id);

    expect(screen.getByText(/shown from the server/)).toBeOnTheScreen();
    expect(screen.getByText('Yes')).toBeOnTheScreen();
  });
});
