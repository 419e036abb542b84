import {
  type ActionStatus,
  type AnswerValue,
  type ChangePayloads,
  type Collection,
  deriveNestedSubmissionId,
  freezeNestedVersions,
  getPhotos,
  listNestedSignatureIds,
  type ProjectChangeInput,
  type TemplateVersion,
  type User,
} from '@rondel/domain';
import { buildCreateInput, buildSignInput, type FormKey } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { findRecord, findSubmissionTemplate, listRecords } from '@/database/queries/records';
import { readSyncSummary } from '@/database/queries/syncSummary';
import { getAuthService } from '@/services/auth/AuthService';
import { deriveId } from '@/utils/deriveId';
import { PNG_BASE64 } from './MemoryFileStore';
import { CAPTURED_PHOTO, TestDevice } from './TestDevice';

/**
 * The app's real services on a `TestDevice`. Without screens the app is in the background, so an
 * edit waits for `syncNow`.
 */
export class TestPhone extends TestDevice {
  adapters = this.createAdapters();

  get auth() {
    return getAuthService(this.adapters);
  }

  get session() {
    const session = this.auth.getSession();
    if (!session) {
      throw new Error(`No user is signed in: state=${JSON.stringify(this.auth.store.getState())}`);
    }
    return session;
  }

  /** Signs in with an emailed code, and runs the first sync. */
  async signIn({ email }: Pick<User, 'email'>) {
    await this.auth.requestCode(email);
    await this.auth.signIn(email, await this.server.takeSignInCode(email));
    await this.syncNow();
  }

  /** Resolves to whether everything synced, after any sign-out that the sync caused. */
  async syncNow() {
    const isSynced = await this.session.scheduler.syncNow();
    await this.auth.waitForTransitions();
    return isSynced;
  }

  async stopApp() {
    await this.auth.waitForTransitions();
    await this.auth.getSession()?.close();
    this.adapters = this.createAdapters();
  }

  /** Stops the app and frees the memory of its databases. */
  async dispose() {
    await this.stopApp();
    this.sqlite.databases.forEach(database => database.handle.close());
  }

  async restartApp() {
    await this.stopApp();
    await this.auth.restoreSession();
  }

  listRecords<Name extends Collection>(collection: Name) {
    return this.session.database.runRead(db => listRecords(db, collection));
  }

  async getRecord<Name extends Collection>(collection: Name, id: string) {
    const record = await this.session.database.runRead(db => findRecord(db, collection, id));
    if (!record) {
      throw new Error(`Record is not on the phone: collection=${collection}, id=${id}`);
    }
    return record;
  }

  readSyncSummary() {
    return this.session.database.runRead(readSyncSummary);
  }

  submitChange(input: ProjectChangeInput) {
    return this.session.changes.submitChanges([input]);
  }

  async createForm(
    { project, template }: { project: { id: string }; template: TemplateVersion },
    overrides: Partial<ChangePayloads['submission.create']> = {},
  ) {
    const form = { id: randomUUID(), projectId: project.id, templateId: template.templateId };
    const versions = (await this.listRecords('templates'))
      .sort((first, second) => first.version - second.version)
      .map(version => [version.templateId, version] as const);
    const nestedVersions = freezeNestedVersions(template, new Map(versions));
    await this.submitChange(
      buildCreateInput(form, { templateVersion: template.version, nestedVersions, ...overrides }),
    );
    return this.getRecord('submissions', form.id);
  }

  async createNestedForm({ id, projectId }: FormKey, parentFieldId: string, itemKey = '') {
    const payload = { parentSubmissionId: id, parentFieldId, itemKey };
    const entityId = deriveNestedSubmissionId(deriveId, payload);
    await this.submitChange({ type: 'submission.create_nested', projectId, entityId, payload });
    return this.getRecord('submissions', entityId);
  }

  async saveAnswers(form: FormKey, answers: Record<string, AnswerValue | null>) {
    for (const [fieldId, value] of Object.entries(answers)) {
      await this.session.changes.saveAnswer(form.id, fieldId, value);
    }
  }

  async addPhoto(form: FormKey, fieldId: string) {
    const photo = await this.session.media.savePhoto(CAPTURED_PHOTO);
    await this.session.changes.saveAnswer(form.id, fieldId, value => [...getPhotos(value), photo]);
    return photo;
  }

  /** Signs the answers that this phone shows. */
  async signForm(form: FormKey) {
    const { database, media } = this.session;
    const draft = await this.getRecord('submissions', form.id);
    const { answers, equipmentId } = draft;
    const template = (await database.runRead(db => findSubmissionTemplate(db, draft)))!;
    const children = (await this.listRecords('submissions')).filter(
      child => child.parentSubmissionId === form.id,
    );
    const nestedSignatureIds = listNestedSignatureIds({ template, answers, children });
    const mediaId = await media.saveSignatureImage(PNG_BASE64);
    await this.submitChange(
      buildSignInput(form, answers, { nestedSignatureIds, equipmentId, mediaId }),
    );
  }

  async countersignForm({ id, projectId }: FormKey) {
    const payload = {
      signatureId: (await this.getRecord('submissions', id)).signatureId!,
      mediaId: await this.session.media.saveSignatureImage(PNG_BASE64),
      deviceId: this.session.deviceId,
    };
    await this.submitChange({ type: 'submission.countersign', projectId, entityId: id, payload });
  }

  async setActionStatus(actionId: string, status: ActionStatus, comment: string | null = null) {
    const { projectId, doneChangeId } = await this.getRecord('actions', actionId);
    const payload = { status, comment, photo: null, doneChangeId };
    await this.submitChange({ type: 'action.transition', projectId, entityId: actionId, payload });
  }
}
