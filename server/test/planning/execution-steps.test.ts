import { buildTemplateContent } from '@rondel/domain/testing';
import { describe, expect, it } from 'vitest';
import { createTeam } from '../support/test-organisation.js';
import { TestProject } from '../support/test-project.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const team = await createTeam(server);

describe('an execution step whose form is corrected', () => {
  async function createLinkedForm(settings: { requiresCountersign: boolean }) {
    const template = buildTemplateContent(settings);
    const project = await TestProject.create(team, { template });
    const original = await project.signForm();
    await project.addStep({
      plannedAt: '2099-06-01T08:00:00.000Z',
      linkedSubmissionId: original.id,
    });
    return { project, original, stepsPath: `/admin/projects/${project.id}/steps` };
  }

  it('finishes when the correction is countersigned in place of the original', async () => {
    const { project, original, stepsPath } = await createLinkedForm({ requiresCountersign: true });

    await project.countersignForm(await project.signCorrection(original, { seal: 'no' }));

    expect((await team.admin.http.get(stepsPath)).body.items).toMatchObject([
      { state: 'finished' },
    ]);
  });

  it('keeps its link to an original that was already signed', async () => {
    const { project, original, stepsPath } = await createLinkedForm({ requiresCountersign: false });

    await project.signCorrection(original, { seal: 'no' });

    expect((await team.admin.http.get(stepsPath)).body.items).toMatchObject([
      { linkedSubmissionId: original.id },
    ]);
  });
});
