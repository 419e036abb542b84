import { DAY_MS } from '@rondel/domain';
import { randomUUID } from 'node:crypto';
import { textDrafts } from '@/database/deviceTables';
import { openDraft } from '../support/openDraft';
import { listOutboxRows } from '../support/phoneSync';
import { CAPTURED_PHOTO } from '../support/TestDevice';
import { replyWithStatus } from '../support/TestNetwork';

type Draft = Awaited<ReturnType<typeof openDraft>>;

/** Syncs, and signs in again `dayCount` days later. */
async function signInAfterDays({ team, phone }: Draft, dayCount: number) {
  await phone.syncNow();
  await phone.auth.signOut();
  team.advanceClocks(dayCount * DAY_MS);
  await phone.signIn(team.operator);
}

async function openSignedForm(seal: 'yes' | 'no') {
  const draft = await openDraft();
  await draft.phone.saveAnswers(draft.form, { seal });
  await draft.phone.addPhoto(draft.form, 'photos');
  await draft.phone.signForm(draft.form);
  return draft;
}

/** Returns the id of a new execution step on the server. */
function saveLinkedStep({ form, store }: Draft) {
  const step = {
    id: randomUUID(),
    projectId: form.projectId,
    title: 'Inspect',
    plannedAt: store.getNow(),
    startedAt: null,
    actualAt: null,
    linkedSubmissionId: form.id,
  };
  store.saveRecords({ executionSteps: [step] });
  return step.id;
}

async function countStoredItems({ phone }: Draft) {
  return {
    forms: (await phone.listRecords('submissions')).length,
    signatures: (await phone.listRecords('signatures')).length,
    events: (await phone.listRecords('auditEvents')).length,
    files: phone.fileStore.files.size,
  };
}

describe('a signed form', () => {
  it('stays complete for 90 days', async () => {
    const draft = await openSignedForm('yes');

    await signInAfterDays(draft, 89);

    expect(await countStoredItems(draft)).toEqual({ forms: 1, signatures: 1, events: 4, files: 2 });
  });

  it('then leaves the phone with its History and files', async () => {
    const draft = await openSignedForm('yes');

    await signInAfterDays(draft, 91);

    expect(await countStoredItems(draft)).toEqual({ forms: 0, signatures: 0, events: 0, files: 0 });
  });

  it('stays while an execution step links to it', async () => {
    const draft = await openSignedForm('yes');
    saveLinkedStep(draft);

    await signInAfterDays(draft, 91);

    expect(await draft.phone.listRecords('submissions')).toHaveLength(1);
  });

  it('does not come back without its signature when it is archived later', async () => {
    const draft = await openSignedForm('yes');
    const { phone, store, getServerForm } = draft;
    await signInAfterDays(draft, 91);

    store.saveRecords({
      submissions: [{ ...getServerForm(), status: 'archived', updatedAt: store.getNow() }],
    });
    await phone.syncNow();

    expect(await phone.listRecords('submissions')).toEqual([]);
  });
});

describe('after 90 days', () => {
  it('a draft stays with its History and photo', async () => {
    const draft = await openDraft();
    await draft.phone.addPhoto(draft.form, 'photos');

    await signInAfterDays(draft, 91);

    expect(await countStoredItems(draft)).toEqual({ forms: 1, signatures: 0, events: 2, files: 1 });
  });

  it('a form that awaits its countersignature stays', async () => {
    const draft = await openDraft({ requiresCountersign: true });
    await draft.phone.signForm(draft.form);

    await signInAfterDays(draft, 91);

    expect(await draft.phone.listRecords('submissions')).toHaveLength(1);
  });

  it('an open action stays with its source answer', async () => {
    const draft = await openSignedForm('no');

    await signInAfterDays(draft, 91);

    expect(await draft.phone.listRecords('actions')).toMatchObject([
      { sourceAnswer: { value: 'no' } },
    ]);
  });

  it('a verified action leaves', async () => {
    const draft = await openSignedForm('no');
    await draft.phone.syncNow();
    const [action] = draft.store.listRecords('actions');
    draft.store.saveRecords({ actions: [{ ...action!, status: 'verified' }] });

    await signInAfterDays(draft, 91);

    expect(await draft.phone.listRecords('actions')).toEqual([]);
  });

  it('a rejected change that the user has not dismissed stays with its photo', async () => {
    const draft = await openDraft();
    await draft.phone.addPhoto(draft.form, 'photos');
    draft.phone.network.interceptRequests('POST /sync/push', replyWithStatus(403, 'forbidden'));

    await signInAfterDays(draft, 91);

    expect(await listOutboxRows(draft.phone)).toMatchObject([{ state: 'rejected' }]);
    expect(draft.phone.fileStore.files.size).toBe(1);
  });
});

describe('a record that the server deletes', () => {
  it('leaves the phone at the next sync', async () => {
    const draft = await openDraft();
    const [deletedId, keptId] = [saveLinkedStep(draft), saveLinkedStep(draft)];
    await draft.phone.syncNow();

    draft.store.deleteRecord('executionSteps', deletedId);
    await draft.phone.syncNow();

    expect(await draft.phone.listRecords('executionSteps')).toMatchObject([{ id: keptId }]);
  });
});

describe('a confirmed change', () => {
  it.each([
    [13, ['confirmed']],
    [15, []],
  ])('after %d days leaves the outbox holding %j', async (dayCount, states) => {
    const draft = await openDraft();

    await signInAfterDays(draft, dayCount);

    expect((await listOutboxRows(draft.phone)).map(row => row.state)).toEqual(states);
  });
});

describe('a photo that no change refers to', () => {
  it('is deleted after 14 days', async () => {
    const draft = await openDraft();
    await draft.phone.session.media.savePhoto(CAPTURED_PHOTO);

    await signInAfterDays(draft, 15);

    expect(draft.phone.fileStore.files.size).toBe(0);
  });

  it('stays while an unsent message holds it', async () => {
    const draft = await openDraft();
    const { database, media } = draft.phone.session;
    const photo = await media.savePhoto(CAPTURED_PHOTO);
    await database.runWrite(db =>
      db.insert(textDrafts).values({ key: 'message', text: '', photo }),
    );

    await signInAfterDays(draft, 15);

    expect(draft.phone.fileStore.files.size).toBe(1);
  });
});
