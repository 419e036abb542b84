import { COLLECTIONS, getPhotos, type OptionalAnswer } from '@rondel/domain';
import { pullAllPages, type ServerView } from '../support/SyncApi';
import { PRESSURE_LIMIT } from './createProjects';
import type { Model, SimulatedUser } from './SimulatedUser';
import type { Simulation } from './Simulation';

const indexById = (records: { id: string }[]) =>
  Object.fromEntries(records.map(record => [record.id, record]));

async function expectPhoneToEqualServer({ phone }: SimulatedUser) {
  const { pendingChangeCount, pendingUploadCount } = await phone.readSyncSummary();
  expect([pendingChangeCount, pendingUploadCount]).toEqual([0, 0]);
  const view = await pullAllPages(phone.session.client);
  for (const collection of COLLECTIONS) {
    expect({ [collection]: indexById(await phone.listRecords(collection)) }).toEqual({
      [collection]: indexById(view.listRecords(collection)),
    });
  }
}

function expectValuesToBeKept(model: Model, view: ServerView) {
  const forms = view.listRecords('submissions');
  const events = view.listRecords('auditEvents');
  const lostValues = [...model.values.values()].filter(({ formId, fieldId, value }) => {
    const storedValues: OptionalAnswer[] = events
      .filter(event => event.entityId === formId)
      .flatMap(event => event.changes.filter(change => change.field === fieldId))
      .flatMap(change => [change.oldValue, change.newValue]);
    storedValues.push(forms.find(form => form.id === formId)?.answers[fieldId]);
    return !storedValues.some(
      stored => stored === value || getPhotos(stored).some(photo => photo.mediaId === value),
    );
  });
  expect({ lostValues }).toEqual({ lostValues: [] });

  const comments = view.listRecords('messages').map(message => message.text);
  expect(comments.sort()).toEqual([...model.comments].sort());
}

async function expectMediaToBeStored({ model, observer }: Simulation, view: ServerView) {
  const photoIds = [...model.values]
    .filter(([, { fieldId }]) => fieldId === 'photos')
    .map(([id]) => id);
  const signatureImageIds = view.listRecords('signatures').map(signature => signature.mediaId);
  for (const mediaId of [...photoIds, ...signatureImageIds]) {
    expect((await observer.downloadMedia(mediaId)).status).toBe(200);
  }
}

function expectSignedContentToMatchViews(model: Model, view: ServerView) {
  const forms = view.listRecords('submissions');
  for (const { id, answers, signatureId } of forms.filter(form => form.signatureId)) {
    const nestedSignatureIds = forms
      .filter(item => item.parentSubmissionId === id && item.status !== 'archived')
      .map(item => item.signatureId)
      .sort();
    expect({ answers, nestedSignatureIds }).toEqual(model.signedViews.get(signatureId!));
  }
}

/** Covers signed answers, and the answers that a signature or an archival excluded. */
function expectOneActionPerMatchedRule(view: ServerView) {
  const signedAnswers = view
    .listRecords('submissions')
    .filter(form => form.signatureId)
    .flatMap(({ id, answers }) =>
      Object.entries(answers).map(([field, value]) => ({ id, field, value })),
    );
  const excludedAnswers = view
    .listRecords('auditEvents')
    .filter(event => event.kind === 'answers_excluded')
    .flatMap(({ entityId: id, changes }) =>
      changes.map(({ field, oldValue: value }) => ({ id, field, value })),
    );
  const matchedSources = [...signedAnswers, ...excludedAnswers]
    .filter(({ value }) => value === 'no' || (typeof value === 'number' && value > PRESSURE_LIMIT))
    .map(({ id, field }) => `${id}:${field}`);
  const actionSources = view
    .listRecords('actions')
    .map(action => `${action.sourceSubmissionId}:${action.sourceFieldId}`);

  expect(actionSources).toEqual(expect.arrayContaining(matchedSources));
  expect(actionSources).toEqual([...new Set(actionSources)]);
}

/** A signing that ran twice would be in History as both signed and rejected. */
function expectOneEventPerSigning(model: Model, view: ServerView) {
  const kinds = view.listRecords('auditEvents').map(event => event.kind);
  const signingKinds = ['signed', 'countersigned', 'signature_rejected'];
  expect({ signingCount: kinds.filter(kind => signingKinds.includes(kind)).length }).toEqual({
    signingCount: model.signedViews.size + model.countersignatureCount,
  });
}

/** Call once every phone has synced without faults. */
export async function expectInvariants(simulation: Simulation) {
  const { model, observer, users } = simulation;
  for (const user of users) {
    if (user.isRemoved) {
      expect(user.phone.auth.store.getState()).toEqual({
        status: 'signed_out',
        reason: 'user_removed',
      });
      expect([...user.phone.sqlite.databases.keys(), ...user.phone.fileStore.files.keys()]).toEqual(
        [],
      );
    } else {
      await expectPhoneToEqualServer(user);
    }
  }
  const view = await observer.pullAllPages();
  expectValuesToBeKept(model, view);
  expectSignedContentToMatchViews(model, view);
  expectOneActionPerMatchedRule(view);
  expectOneEventPerSigning(model, view);
  await expectMediaToBeStored(simulation, view);
}
