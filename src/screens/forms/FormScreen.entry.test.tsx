import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as fieldHeadingModule from '@/components/forms/fields/FieldHeading';
import { i18n } from '@/i18n/i18n';
import {
  chooseAnswer,
  createDraft,
  pressLabel,
  pressText,
  renderDraft,
  renderForm,
  syncPhones,
  typeAnswer,
} from '../../../test/support/formScreen';

const SEAL = 'Is the seal tight?';
const REMARKS = buildField({ id: 'remarks', label: 'Remarks', type: 'text' });
const PRESSURE = buildField({ id: 'pressure', label: 'Pressure', type: 'number' });

function buildChecks(count: number) {
  return Array.from({ length: count }, (_, index) =>
    buildField({ id: `check${index + 1}`, label: `Check ${index + 1}` }),
  );
}

afterEach(async () => {
  jest.restoreAllMocks();
  await act(() => i18n.changeLanguage('en'));
});

describe('typing', () => {
  it('keeps the text of a focused field when the app is killed', async () => {
    const { phone, form } = await renderDraft({ fields: [REMARKS] });
    await typeAnswer('Remarks', 'leak at flange');

    screen.unmount();
    await phone.restartApp();
    await renderForm(phone, form.id);

    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('leak at flange');
  });

  async function syncColleagueAnswerWhileTyping() {
    const { team, phone, form } = await renderDraft({ fields: [REMARKS] });
    await typeAnswer('Remarks', 'leak at');
    await syncPhones(phone);
    const colleaguePhone = await team.openPhone(team.colleague);
    await colleaguePhone.saveAnswers(form, { remarks: 'dry' });

    await syncPhones(colleaguePhone, phone);
    await screen.findByText(/Night Operator/);
  }

  it('keeps the typed text through a sync', async () => {
    await syncColleagueAnswerWhileTyping();

    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('leak at');
  });

  it('shows a synced answer once the field loses the focus', async () => {
    await syncColleagueAnswerWhileTyping();

    fireEvent(screen.getByLabelText('Remarks'), 'blur');

    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('dry');
  });
});

describe('number fields', () => {
  it.each(['1,23', '1.23'])('stores %s as 1.23', async text => {
    const { readAnswers } = await renderDraft({ fields: [PRESSURE] });

    await typeAnswer('Pressure', text);

    expect(await readAnswers()).toEqual({ pressure: 1.23 });
  });

  it('shows an error and no progress for text that is not a number', async () => {
    await renderDraft({ fields: [PRESSURE] });

    await typeAnswer('Pressure', '1,2.3');

    expect(screen.getByText('Enter a number, such as 12.5.')).toBeOnTheScreen();
    expect(screen.getByText('0 of 1')).toBeOnTheScreen();
  });

  it('negates a value without a minus key', async () => {
    const { readAnswers } = await renderDraft({ fields: [PRESSURE] });
    await typeAnswer('Pressure', '0,4');

    await pressLabel('Switch between positive and negative');

    expect(await readAnswers()).toEqual({ pressure: -0.4 });
  });

  it('submits a decimal after a switch to French', async () => {
    const { phone, form, readAnswers } = await renderDraft({ fields: [PRESSURE] });
    await typeAnswer('Pressure', '2.5');
    screen.unmount();
    const { changes, user } = phone.session;
    await changes.submitChanges([
      { type: 'user.update', projectId: null, entityId: user.id, payload: { locale: 'fr' } },
    ]);

    await renderForm(phone, form.id);
    expect(screen.getByLabelText('Pressure')).toHaveDisplayValue('2,5');
    await pressText('Soumettre');

    expect(await screen.findByText('Votre signature')).toBeOnTheScreen();
    expect(await readAnswers()).toEqual({ pressure: 2.5 });
  });
});

describe('a failed write', () => {
  async function failAnswer() {
    const draft = await renderDraft({ fields: [REMARKS] });
    draft.phone.sqlite.isDiskFull = true;
    await typeAnswer('Remarks', 'leak at flange');
    fireEvent(screen.getByLabelText('Remarks'), 'blur');
    await screen.findByText('1 answer is not saved');
    return draft;
  }

  it('keeps the value on screen', async () => {
    await failAnswer();

    expect(screen.getByLabelText('Remarks')).toHaveDisplayValue('leak at flange');
  });

  it('does not read Saved', async () => {
    await failAnswer();

    expect(screen.queryByText(/^Saved/)).toBeNull();
  });

  it('stores the value on a retry', async () => {
    const { phone, readAnswers } = await failAnswer();
    phone.sqlite.isDiskFull = false;

    await pressText('1 answer is not saved');

    expect(await screen.findByText(/^Saved/)).toBeOnTheScreen();
    expect(await readAnswers()).toEqual({ remarks: 'leak at flange' });
  });

  it('asks before leaving the form', async () => {
    await failAnswer();

    await pressLabel('Back');

    expect(await screen.findByText('Leave without saving')).toBeOnTheScreen();
  });
});

describe('long forms', () => {
  async function renderAtLastOf500Fields() {
    const { phone, form } = await createDraft({ fields: buildChecks(500) });
    await phone.saveAnswers(form, { check499: 'yes' });
    await renderForm(phone, form.id);
    await screen.findByLabelText('Check 500');
  }

  it('shows 29% for 29 of 100 required fields', async () => {
    const fields = buildChecks(100);
    const { phone, form } = await createDraft({ fields });
    await phone.saveAnswers(
      form,
      Object.fromEntries(fields.slice(0, 29).map(({ id }) => [id, 'yes'])),
    );

    await renderForm(phone, form.id);

    expect(screen.getByLabelText('Required fields answered')).toHaveAccessibilityValue({ now: 29 });
  });

  it('resumes at the last edited field without mounting the others', async () => {
    await renderAtLastOf500Fields();

    expect(screen.getAllByTestId('field-card').length).toBeLessThan(30);
  });

  it('redraws only the answered card', async () => {
    const renderHeading = jest.spyOn(fieldHeadingModule, 'FieldHeading');
    await renderAtLastOf500Fields();
    renderHeading.mockClear();

    await chooseAnswer('Check 500', 'Yes');
    await screen.findByText(/^Saved/);

    expect(screen.getByText('2 of 500')).toBeOnTheScreen();
    const redrawnFieldIds = new Set(renderHeading.mock.calls.map(([{ field }]) => field.id));
    expect([...redrawnFieldIds]).toEqual(['check500']);
  });
});

describe('fields', () => {
  it('clears an answer', async () => {
    const { readAnswers } = await renderDraft();
    await chooseAnswer(SEAL, 'Yes');

    await pressLabel(`Options for ${SEAL}`);
    await pressText('Clear answer');

    expect(await readAnswers()).toEqual({});
  });

  it('shows and counts a section once its condition holds', async () => {
    const visibleIf = { fieldId: 'seal', condition: 'equals', value: 'no' } as const;
    await renderDraft({
      sections: [
        { id: 'checks', title: 'Checks', fields: [buildField()] },
        { id: 'leak', title: 'Leak', visibleIf, fields: [REMARKS] },
      ],
    });
    expect(screen.queryByLabelText('Remarks')).toBeNull();

    await chooseAnswer(SEAL, 'No');

    expect(await screen.findByLabelText('Remarks')).toBeOnTheScreen();
    expect(screen.getByText('Leak 0/1')).toBeOnTheScreen();
  });

  it('keeps the fields and rules of the draft’s version on a fresh phone', async () => {
    const { team, phone, form } = await createDraft({ rules: [buildRule()] });
    await phone.syncNow();
    team.server.publishTemplate(
      buildTemplateContent({ fields: [REMARKS] }),
      team.template.templateId,
    );
    await renderForm(await team.openPhone(team.colleague), form.id);

    await chooseAnswer(SEAL, 'No');

    expect(screen.getByText(/Signing creates an action: Replace the seal/)).toBeOnTheScreen();
  });
});
