import {
  type ActionItem,
  addMilliseconds,
  type Answers,
  deriveNestedSubmissionId,
  type Instant,
  listAnswerMediaIds,
  listFields,
  listNestedTemplateIds,
  MINUTE_MS,
  type TemplateContent,
} from '@rondel/domain';
import {
  buildAnswerInput,
  buildCreateInput,
  buildSignInput,
  type FormKey,
} from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { deriveId } from '@/utils/deriveId';
import type { ApiUser } from '../support/ApiUser';
import { buildAnswers } from './answers';
import type { SeedImages } from './images';

const DEVICE_ID = 'seed';
const FILL_DURATION_MS = 12 * MINUTE_MS;
const REPEATING_ITEM_KEYS = ['item1', 'item2', 'item3'];

export interface FormPlan {
  /** Selects the pseudo-random answers. */
  key: string;
  author: ApiUser;
  projectId: string;
  templateId: string;
  equipmentId: string | null;
  at: Instant;
  hasDefect: boolean;
}

export interface SignedForm extends FormKey {
  signatureId: string;
  actions: ActionItem[];
}

/** Fills in and signs forms through the sync API, as a phone would. */
export class FormWriter {
  constructor(
    private readonly templates: ReadonlyMap<string, TemplateContent>,
    private readonly images: SeedImages,
  ) {}

  async createSignedForm(plan: FormPlan): Promise<SignedForm> {
    return this.fillAndSign(await this.createForm(plan, null), plan);
  }

  async createHalfFilledDraft(plan: FormPlan, dueAt: Instant): Promise<FormKey> {
    const form = await this.createForm(plan, dueAt);
    const entries = Object.entries(
      buildAnswers(this.getTemplate(form.templateId), plan.key, plan.at, plan.hasDefect),
    );
    await this.saveAnswers(
      form,
      plan,
      Object.fromEntries(entries.slice(0, entries.length / 2 + 1)),
    );
    return form;
  }

  async countersignForm(
    { id, projectId, signatureId }: SignedForm,
    lead: ApiUser,
    updatedAt: Instant,
  ): Promise<void> {
    const payload = {
      signatureId,
      deviceId: DEVICE_ID,
      mediaId: await lead.uploadMedia(projectId, this.images.signature),
    };
    await lead.pushChanges([
      { type: 'submission.countersign', projectId, entityId: id, payload, updatedAt },
    ]);
  }

  getTemplate(templateId: string): TemplateContent {
    const template = this.templates.get(templateId);
    if (!template) {
      throw new Error(`Template not found: templateId=${templateId}`);
    }
    return template;
  }

  private async createForm(
    { author, projectId, templateId, equipmentId, at }: FormPlan,
    dueAt: Instant | null,
  ): Promise<FormKey> {
    const form = { id: randomUUID(), projectId, templateId };
    const nestedVersions = Object.fromEntries(
      listNestedTemplateIds(this.getTemplate(templateId)).map(id => [id, 1]),
    );
    const input = buildCreateInput(form, {
      nestedVersions,
      equipmentId,
      dueAt,
      assigneeId: author.user.id,
    });
    await author.pushChanges([{ ...input, updatedAt: addMilliseconds(at, -FILL_DURATION_MS) }]);
    return form;
  }

  private async saveAnswers(
    form: FormKey,
    { author, at }: FormPlan,
    answers: Answers,
  ): Promise<void> {
    const editedAt = addMilliseconds(at, -MINUTE_MS);
    await author.pushChanges([
      {
        ...buildAnswerInput(form, answers, { editId: randomUUID(), editedAt }),
        updatedAt: editedAt,
      },
    ]);
    for (const mediaId of listAnswerMediaIds(answers)) {
      await author.uploadMedia(form.projectId, this.images.photo, mediaId);
    }
  }

  private async createSignedItems(parent: FormKey, plan: FormPlan): Promise<SignedForm[]> {
    const items: SignedForm[] = [];
    for (const field of listFields(this.getTemplate(parent.templateId)).filter(
      ({ type }) => type === 'nested',
    )) {
      for (const itemKey of field.isRepeating ? REPEATING_ITEM_KEYS : ['']) {
        const payload = { parentSubmissionId: parent.id, parentFieldId: field.id, itemKey };
        const item = {
          id: deriveNestedSubmissionId(deriveId, payload),
          projectId: parent.projectId,
          templateId: field.nestedTemplateId ?? '',
        };
        const updatedAt = addMilliseconds(plan.at, -FILL_DURATION_MS / 2);
        await plan.author.pushChanges([
          {
            type: 'submission.create_nested',
            projectId: item.projectId,
            entityId: item.id,
            payload,
            updatedAt,
          },
        ]);
        items.push(
          await this.fillAndSign(item, { ...plan, key: plan.key + itemKey, hasDefect: false }),
        );
      }
    }
    return items;
  }

  private async fillAndSign(form: FormKey, plan: FormPlan): Promise<SignedForm> {
    const answers = buildAnswers(
      this.getTemplate(form.templateId),
      plan.key,
      plan.at,
      plan.hasDefect,
    );
    await this.saveAnswers(form, plan, answers);
    const items = await this.createSignedItems(form, plan);
    const signatureId = randomUUID();
    const input = buildSignInput(form, answers, {
      nestedSignatureIds: items.map(item => item.signatureId),
      equipmentId: form.templateId === plan.templateId ? plan.equipmentId : null,
      mediaId: await plan.author.uploadMedia(form.projectId, this.images.signature),
      deviceId: DEVICE_ID,
    });
    const { records } = await plan.author.pushChanges([
      { ...input, clientId: signatureId, updatedAt: plan.at },
    ]);
    return { ...form, signatureId, actions: records.actions ?? [] };
  }
}
