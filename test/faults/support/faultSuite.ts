import { verifyProject } from '@rondel/api-client';
import {
  buildCreateInput,
  buildField,
  buildRule,
  buildTemplateContent,
} from '@rondel/domain/testing';
import axios, { type AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { openPhone } from '../../support/createTeam';
import type { TestPhone } from '../../support/TestPhone';
import { createTestServer } from '../../support/testServers';
import { createDeployment, type Deployment, type Instance } from './deployment';

const TEMPLATE = buildTemplateContent({
  fields: [
    buildField(),
    buildField({ id: 'remarks', type: 'text', required: false }),
    buildField({ id: 'photos', type: 'photo', required: false }),
  ],
  rules: [buildRule()],
});

/** What `countRows` returns after one `signFailingForm`. */
export const ROWS_OF_ONE_FORM = { submissions: 1, signatures: 1, actions: 1, signedEvents: 1 };

type Organisation = Awaited<ReturnType<typeof createTestServer>>;
export type Scenario = Awaited<ReturnType<typeof createScenario>>;
export type CreateScenario = () => Promise<Scenario>;

async function createScenario(deployment: Deployment, organisation: Organisation) {
  const { firstInstance, secondInstance, postgres } = deployment;
  const groupIds = [(await organisation.createGroup(`Crew ${randomUUID()}`)).id];
  const template = await organisation.publishTemplate(TEMPLATE);
  const project = await organisation.createProject({
    groupIds,
    templateIds: [template.templateId],
  });
  const inviteOperator = async () => organisation.inviteUser({ role: 'operator', groupIds });

  return {
    ...deployment,
    project,
    template,
    inviteOperator,

    /** Its requests go to `instance`, or to the other one while `instance` is down. */
    async openPhone(instance: Instance) {
      const fallback = instance === firstInstance ? secondInstance : firstInstance;
      const httpAdapter: AxiosAdapter = config => {
        const target = instance.isRunning ? instance : fallback;
        const url = axios.getUri(config).replace(instance.url, target.url);
        return organisation.httpAdapter({ ...config, url, params: undefined });
      };
      return openPhone(
        { ...organisation, apiUrl: instance.url, httpAdapter },
        await inviteOperator(),
      );
    },

    buildFormCreation: () =>
      buildCreateInput({
        id: randomUUID(),
        projectId: project.id,
        templateId: template.templateId,
      }),

    /** Signs a form with a photo and an answer that raises an action. Does not sync. */
    async signFailingForm(phone: TestPhone, remarks = 'Leak at the flange') {
      const form = await phone.createForm({ project, template });
      await phone.saveAnswers(form, { seal: 'no', remarks });
      const photo = await phone.addPhoto(form, 'photos');
      await phone.signForm(form);
      return { form: await phone.getRecord('submissions', form.id), photo };
    },

    async countRows() {
      const [counts] = await postgres.runQuery(
        `select
          (select count(*)::int from submissions where project_id = $1) as submissions,
          (select count(*)::int from signatures where project_id = $1) as signatures,
          (select count(*)::int from actions where project_id = $1) as actions,
          (select count(*)::int from audit_events where project_id = $1 and kind = 'signed')
            as "signedEvents"`,
        [project.id],
      );
      return counts;
    },

    async verifyProject() {
      const { client } = organisation.admin;
      return (await verifyProject({ client, path: { id: project.id } })).data;
    },
  };
}

/** Runs one deployment for the test file. Each scenario is a new project on running services. */
export function setUpFaultSuite(): CreateScenario {
  let deployment: Deployment;
  let organisation: Organisation;

  beforeAll(async () => {
    // Phones log every failed request, and these tests cause many.
    jest.spyOn(console, 'warn').mockImplementation();
    deployment = await createDeployment();
    await deployment.startStoppedServices();
    organisation = await createTestServer({
      apiUrl: deployment.firstInstance.url,
      inboxUrl: deployment.mailServer.inboxUrl,
      serverEnvironment: deployment.serverEnvironment,
    });
  });
  beforeEach(() => deployment.startStoppedServices());
  afterAll(() => deployment.dispose());

  return () => createScenario(deployment, organisation);
}
