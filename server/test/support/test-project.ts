import {
  type ActionItem,
  type ActionStatus,
  addDays,
  type Answers,
  type ChangePayloads,
  deriveNestedSubmissionId,
  type Photo,
  type TemplateContent,
} from '@rondel/domain';
import {
  buildAnswerInput,
  buildCreateInput,
  buildField,
  buildSignInput,
  buildTemplateContent,
  type FormKey,
} from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import type { ProjectInput } from '../../src/projects/projects.schemas.js';
import { deriveId } from '../../src/records/derive-id.js';
import { publishTemplate, type TestTeam } from './test-organisation.js';
import type { TestChange, TestUser } from './test-user.js';

type DraftOptions = Partial<ChangePayloads['submission.create']>;
type SignOptions = Partial<ChangePayloads['submission.sign']> & { signedAt?: string };

export function getDaysAgo(dayCount: number) {
  return addDays(new Date().toISOString(), -dayCount);
}

/** A template whose repeating field `pumps` holds forms of `nestedTemplateId`. */
export function buildRoundTemplate(nestedTemplateId: string) {
  const field = buildField({
    id: 'pumps',
    label: 'Pumps',
    type: 'nested',
    nestedTemplateId,
    isRepeating: true,
  });
  return buildTemplateContent({ name: 'Weekly round', fields: [field] });
}

export function renderImage() {
  return sharp({ create: { width: 160, height: 120, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();
}

async function applyChanges(user: TestUser, ...changes: TestChange[]) {
  const { results, records } = await user.pushChanges(...changes);
  expect(results.filter(result => result.status === 'rejected')).toEqual([]);
  return records;
}

/** A project of one template, in which a team's operator and lead work as their phones would. */
export class TestProject {
  private constructor(
    readonly team: TestTeam,
    readonly id: string,
    readonly templateId: string,
  ) {}

  /** Without `template`, the project uses the team's. */
  static async create(
    team: TestTeam,
    { template, ...overrides }: Partial<ProjectInput> & { template?: TemplateContent } = {},
  ) {
    const templateId = template ? await publishTemplate(team.admin, template) : team.templateId;
    const { id } = await team.createTeamProject({ templateIds: [templateId], ...overrides });
    return new TestProject(team, id, templateId);
  }

  async createDraft(answers: Answers = {}, options: DraftOptions = {}) {
    const form = { id: randomUUID(), projectId: this.id, templateId: this.templateId };
    const edits = Object.keys(answers).length > 0 ? [buildAnswerInput(form, answers)] : [];
    await applyChanges(this.team.operator, buildCreateInput(form, options), ...edits);
    return form;
  }

  async signDraft(form: FormKey, answers: Answers, { signedAt, ...payload }: SignOptions = {}) {
    const signatureId = randomUUID();
    const change = {
      ...buildSignInput(form, answers, payload),
      clientId: signatureId,
      updatedAt: signedAt,
    };
    const { actions = [] } = await applyChanges(this.team.operator, change);
    return { ...form, signatureId, actions };
  }

  async signForm(answers: Answers = { seal: 'yes' }, options: SignOptions = {}) {
    return this.signDraft(await this.createDraft(answers), answers, options);
  }

  /** Creates a draft of `buildRoundTemplate` with one signed item for each of `itemAnswers`. */
  async createRound(itemAnswers: Answers[]) {
    const { templateId, operator } = this.team;
    const round = await this.createDraft({}, { nestedVersions: { [templateId]: 1 } });
    const items = [];
    for (const [index, answers] of itemAnswers.entries()) {
      const payload = {
        parentSubmissionId: round.id,
        parentFieldId: 'pumps',
        itemKey: `item${index}`,
      };
      const id = deriveNestedSubmissionId(deriveId, payload);
      await applyChanges(operator, {
        type: 'submission.create_nested',
        projectId: this.id,
        entityId: id,
        payload,
      });
      items.push(await this.signDraft({ id, projectId: this.id, templateId }, answers));
    }
    return { ...round, items };
  }

  async signRound(itemAnswers: Answers[]) {
    const round = await this.createRound(itemAnswers);
    await this.signDraft(
      round,
      {},
      { nestedSignatureIds: round.items.map(item => item.signatureId) },
    );
    return round;
  }

  async countersignForm({ id, signatureId }: { id: string; signatureId: string }) {
    const payload = { signatureId, mediaId: randomUUID(), deviceId: 'lead-device' };
    await applyChanges(this.team.lead, {
      type: 'submission.countersign',
      projectId: this.id,
      entityId: id,
      payload,
    });
  }

  async signCorrection(original: FormKey, answers: Answers) {
    const id = randomUUID();
    const payload = { originalId: original.id, reason: 'Wrong pump', assigneeId: null };
    await applyChanges(this.team.operator, {
      type: 'submission.correct',
      projectId: this.id,
      entityId: id,
      payload,
    });
    return this.signDraft({ ...original, id }, answers);
  }

  async archiveForm({ id }: FormKey) {
    const payload = { reason: 'Duplicate' };
    await applyChanges(this.team.lead, {
      type: 'submission.archive',
      projectId: this.id,
      entityId: id,
      payload,
    });
  }

  async closeAction({ id }: ActionItem, verifiedAt: string, donePhoto: Photo | null = null) {
    const doneChangeId = randomUUID();
    const statuses: ActionStatus[] = ['in_progress', 'done', 'verified'];
    const changes = statuses.map((status): TestChange => ({
      type: 'action.transition',
      projectId: this.id,
      entityId: id,
      payload: {
        status,
        comment: 'Seal replaced',
        photo: status === 'done' ? donePhoto : null,
        doneChangeId,
      },
      clientId: status === 'done' ? doneChangeId : undefined,
      updatedAt: verifiedAt,
    }));
    await applyChanges(this.team.lead, ...changes);
  }

  /** Returns the media id. */
  async uploadImage(content?: Buffer) {
    const id = randomUUID();
    await this.team.operator.http
      .post('/media')
      .query({ id, projectId: this.id })
      .attach('file', content ?? (await renderImage()), 'image.jpg')
      .expect(201);
    return id;
  }

  /** Returns the equipment's id. */
  async addEquipment(tag: string): Promise<string> {
    const request = this.team.admin.http.post(`/admin/projects/${this.id}/equipment`);
    return (await request.send({ tag, name: 'Feed pump', location: '' }).expect(201)).body.id;
  }

  async addStep(step: { plannedAt: string; actualAt?: string; linkedSubmissionId?: string }) {
    const request = this.team.admin.http.post(`/admin/projects/${this.id}/steps`);
    await request.send({ title: 'Isolate the pump', ...step }).expect(201);
  }
}
