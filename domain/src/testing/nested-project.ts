import type { Field } from '../records/template.ts';
import { buildField, buildRule, buildSubmission, buildTemplate } from './builders.ts';
import { TestProject } from './test-project.ts';

/** Returns a project whose draft has the optional nested field `valve`, as does each valve form. */
export function createNestedProject(valveOverrides: Partial<Field> = {}): TestProject {
  const valve = buildField({
    id: 'valve',
    type: 'nested',
    required: false,
    nestedTemplateId: 'valve',
  });
  const rules = [buildRule()];
  return new TestProject({
    templates: [
      buildTemplate({ fields: [buildField(), { ...valve, ...valveOverrides }] }),
      buildTemplate({ templateId: 'valve', fields: [buildField(), valve], rules }),
      buildTemplate({ templateId: 'valve', version: 2 }),
    ],
    submissions: [buildSubmission({ nestedVersions: { valve: 1 }, equipmentId: 'pump' })],
  });
}
