import { buildField, buildRule, buildTemplateContent } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import { publishTemplate } from '../../support/test-organisation.js';
import { ADMIN, ADMIN_RECORD, ADMIN_REFERENCE } from '../policies.js';
import type { Tenant } from '../tenant.js';
import type { OperationRows } from './operation-row.js';

function buildDraft({ templateId }: Tenant) {
  return buildTemplateContent({
    fields: [
      buildField(),
      buildField({ id: 'pressure', type: 'number', min: 1, max: 6, unit: 'bar' }),
      buildField({ id: 'pumps', type: 'nested', nestedTemplateId: templateId }),
    ],
    rules: [buildRule()],
  });
}

function addressTemplate({ templateId }: Tenant) {
  return { path: { id: templateId } };
}

export const TEMPLATE_ROWS: OperationRows = {
  listTemplates: [ADMIN],
  listNestableTemplates: [ADMIN],
  getTemplate: [ADMIN_RECORD, addressTemplate],
  listTemplateVersions: [ADMIN_RECORD, addressTemplate],
  getTemplateVersion: [
    ADMIN_RECORD,
    ({ templateId }) => ({ path: { id: templateId, version: 1 } }),
  ],
  createTemplate: [ADMIN_REFERENCE, tenant => ({ body: buildDraft(tenant) })],
  saveTemplateDraft: [
    ADMIN_RECORD,
    async tenant => {
      const draft = buildDraft(tenant);
      const { id, revision } = await tenant.createResource('/admin/templates', draft);
      return { path: { id }, body: { revision, draft } };
    },
  ],
  publishTemplate: [
    ADMIN_RECORD,
    async tenant => {
      const { id, revision } = await tenant.createResource('/admin/templates', buildDraft(tenant));
      return { path: { id }, body: { revision, changeNote: 'First version' } };
    },
  ],
  duplicateTemplate: [
    ADMIN_RECORD,
    tenant => ({ ...addressTemplate(tenant), body: { name: 'Copy' } }),
  ],
  retireTemplate: [
    ADMIN_RECORD,
    async ({ admin }) => ({ path: { id: await publishTemplate(admin, buildTemplateContent()) } }),
  ],
  restoreTemplate: [
    ADMIN_RECORD,
    async ({ admin }) => {
      const id = await publishTemplate(admin, buildTemplateContent());
      await admin.http.post(`/admin/templates/${id}/retire`).expect(200);
      return { path: { id } };
    },
  ],
  importTemplates: [
    ADMIN,
    () => ({ file: { name: 'checks.csv', content: Buffer.from('Check,Unit\nPressure,bar\n') } }),
  ],
  saveImportedTemplates: [
    ADMIN_REFERENCE,
    tenant => ({ body: { templates: [{ ...buildDraft(tenant), id: randomUUID() }] } }),
  ],
  downloadSampleWorkbook: [ADMIN],
};
