import { runBackgroundSync } from '@/services/runBackgroundSync';
import { openDraft } from '../support/openDraft';

describe('a background sync', () => {
  async function stopAppWithUnsentWork() {
    const draft = await openDraft();
    await draft.phone.signForm(draft.form);
    await draft.phone.stopApp();
    return draft;
  }

  it('delivers changes and media without the screens', async () => {
    const { phone, store, getServerForm } = await stopAppWithUnsentWork();

    await runBackgroundSync(phone.adapters);

    expect(getServerForm().status).toBe('signed');
    expect(store.tables.media.size).toBe(1);
  });

  it('keeps the user signed in when the keychain throws, and resumes later', async () => {
    const { phone, getServerForm } = await stopAppWithUnsentWork();
    phone.secureStore.isUnavailable = true;
    await runBackgroundSync(phone.adapters);
    expect(getServerForm().status).toBe('draft');

    phone.secureStore.isUnavailable = false;
    await runBackgroundSync(phone.adapters);

    expect(getServerForm().status).toBe('signed');
  });

  it('resumes later when the keychain throws as the database key is read', async () => {
    const { phone, getServerForm } = await stopAppWithUnsentWork();
    jest
      .spyOn(phone.adapters.sqlite, 'openDatabase')
      .mockRejectedValueOnce(new Error('Simulated failure: the keychain is locked'));
    await runBackgroundSync(phone.adapters);
    expect(getServerForm().status).toBe('draft');

    await runBackgroundSync(phone.adapters);

    expect(getServerForm().status).toBe('signed');
  });
});
