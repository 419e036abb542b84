import { buildInput, OPERATOR, TestProject } from '../testing/test-project.ts';

describe('a snapshot that several projects share', () => {
  it("does not offer another project's equipment", () => {
    const project = new TestProject({ equipmentKeys: [{ id: 'pump', projectId: 'other' }] });

    const outcome = project.applyChanges(
      OPERATOR,
      buildInput('submission.set_equipment', 'form', { equipmentId: 'pump' }),
    );

    expect(outcome).toBe('record_not_found');
  });
});
