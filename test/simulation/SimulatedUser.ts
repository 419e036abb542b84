import {
  type Answers,
  canCountersign,
  ChangeRejection,
  getPhotos,
  isEditable,
  listAvailableStatuses,
  type Submission,
  type User,
} from '@rondel/domain';
import type { TestPhone } from '../support/TestPhone';
import { PRESSURE_LIMIT } from './createProjects';
import type { StepOf } from './steps';

/** What the users did, recorded outside the app. The invariants compare the server with it. */
export class Model {
  /** The values that their authors have not replaced. A photo's value is its media id. */
  readonly values = new Map<string, { formId: string; fieldId: string; value: string | number }>();
  readonly comments: string[] = [];
  /** What each signer saw, by signature id. */
  readonly signedViews = new Map<string, { answers: Answers; nestedSignatureIds: string[] }>();
  countersignatureCount = 0;
  private valueCount = 0;

  generateUniqueNumber() {
    this.valueCount += 1;
    return this.valueCount;
  }
}

function selectRecord<Row>(rows: Row[], recordIndex: number) {
  const row = rows[recordIndex % rows.length];
  if (!row) {
    throw new ChangeRejection('record_not_found');
  }
  return row;
}

const compareCreationTimes = (first: { createdAt: string }, second: { createdAt: string }) =>
  first.createdAt.localeCompare(second.createdAt);

/** Works on one phone and records it in `model`. What the app refuses throws `ChangeRejection`. */
export class SimulatedUser {
  isRemoved = false;
  groupIds: string[];

  constructor(
    readonly user: User,
    readonly phone: TestPhone,
    private readonly model: Model,
  ) {
    this.groupIds = user.groupIds;
  }

  private get principal() {
    return { userId: this.user.id, role: this.user.role };
  }

  async saveAnswer(step: Omit<StepOf<'answer'>, 'type' | 'phoneIndex'>) {
    const { fieldId } = step;
    const form = await this.selectDraft(step.recordIndex);
    const value = step.variant === 'cleared' ? null : this.generateValue(fieldId, step.variant);
    await this.phone.saveAnswers(form, { [fieldId]: value });
    const key = `${this.user.id}:${form.id}:${fieldId}`;
    if (value === null) {
      this.model.values.delete(key);
    } else {
      this.model.values.set(key, { formId: form.id, fieldId, value });
    }
  }

  async createNestedForm({ recordIndex, fieldId }: StepOf<'create_nested_form'>) {
    const parent = await this.selectForm(
      recordIndex,
      form => form.status === 'draft' && form.parentSubmissionId === null,
    );
    const itemKey = fieldId === 'repairs' ? `item${this.model.generateUniqueNumber()}` : '';
    await this.phone.createNestedForm(parent, fieldId, itemKey);
  }

  async addPhoto(recordIndex: number) {
    const form = await this.selectDraft(recordIndex);
    const { mediaId } = await this.phone.addPhoto(form, 'photos');
    this.model.values.set(mediaId, { formId: form.id, fieldId: 'photos', value: mediaId });
  }

  /** The model keeps the photo, because History must. */
  async removePhoto(recordIndex: number) {
    const form = await this.selectDraft(recordIndex);
    await this.phone.saveAnswers(form, { photos: getPhotos(form.answers.photos).slice(1) });
  }

  async signForm(recordIndex: number) {
    const form = await this.selectDraft(recordIndex);
    const isVisible = (fieldId: string | null) =>
      form.answers.seal === 'no' || (fieldId !== 'cause' && fieldId !== 'repairs');
    const answers = Object.fromEntries(
      Object.entries(form.answers).filter(([id]) => isVisible(id)),
    );
    const nestedSignatureIds = (await this.phone.listRecords('submissions'))
      .filter(item => item.parentSubmissionId === form.id && item.status === 'signed')
      .filter(item => isVisible(item.parentFieldId))
      .map(item => item.signatureId!)
      .sort();
    await this.phone.signForm(form);
    const { signatureId } = await this.phone.getRecord('submissions', form.id);
    this.model.signedViews.set(signatureId!, { answers, nestedSignatureIds });
  }

  async countersignForm(recordIndex: number) {
    await this.phone.countersignForm(
      await this.selectForm(recordIndex, form => canCountersign(form, this.principal)),
    );
    this.model.countersignatureCount += 1;
  }

  async archiveForm(recordIndex: number) {
    const { id: entityId, projectId } = await this.selectDraft(recordIndex);
    const payload = { reason: 'Started by mistake' };
    await this.phone.submitChange({ type: 'submission.archive', projectId, entityId, payload });
  }

  async advanceAction(recordIndex: number) {
    const transitions = (await this.phone.listRecords('actions'))
      .sort(compareCreationTimes)
      .flatMap(action =>
        listAvailableStatuses(action, this.principal).map(status => ({ action, status })),
      );
    const { action, status } = selectRecord(transitions, recordIndex);
    const comment = `Comment ${this.model.generateUniqueNumber()}`;
    await this.phone.setActionStatus(action.id, status, comment);
    this.model.comments.push(comment);
  }

  private generateValue(fieldId: string, variant: 'passing' | 'failing') {
    const uniqueNumber = this.model.generateUniqueNumber();
    switch (fieldId) {
      case 'seal':
        return variant === 'failing' ? 'no' : 'yes';
      case 'pressure':
        return variant === 'failing' ? PRESSURE_LIMIT + uniqueNumber : uniqueNumber;
      default:
        return `Text ${uniqueNumber}`;
    }
  }

  /** Like the form screen, this offers no draft whose parent is locked. */
  private async selectDraft(recordIndex: number) {
    const forms = await this.phone.listRecords('submissions');
    const formsById = new Map(forms.map(form => [form.id, form]));
    return this.selectForm(recordIndex, form => isEditable(form, formsById));
  }

  private async selectForm(recordIndex: number, isCandidate: (form: Submission) => boolean) {
    const forms = (await this.phone.listRecords('submissions')).filter(isCandidate);
    return selectRecord(forms.sort(compareCreationTimes), recordIndex);
  }
}
