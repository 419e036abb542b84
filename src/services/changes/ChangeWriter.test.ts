import { ChangeRejection } from '@rondel/domain';
import { openDraft } from '../../../test/support/openDraft';

describe('ChangeWriter', () => {
  it('keeps the action of an answer to a locked form that a second answer replaced', async () => {
    const { phone, form, store } = await openDraft();
    await phone.signForm(form);

    await expect(phone.saveAnswers(form, { seal: 'no' })).rejects.toThrow(ChangeRejection);
    await expect(phone.saveAnswers(form, { seal: 'yes' })).rejects.toThrow(ChangeRejection);
    await phone.syncNow();

    expect(store.listRecords('actions')).toHaveLength(1);
  });
});
