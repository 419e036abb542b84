import { buildAnswerInput, buildCreateInput, buildSignedFormInputs } from '@rondel/domain/testing';
import type { GetTestServer } from '../support/testServers';
import { buildChanges, createProjectTeam } from './createProjectTeam';

const LOCKED_FORM_REPLY = { status: 409, data: { results: [{ code: 'submission_locked' }] } };

export function describePushContract(getServer: GetTestServer) {
  describe('POST /sync/push', () => {
    it('returns the merged record', async () => {
      const { operator, form } = await createProjectTeam(getServer);

      const { data } = await operator.pushChanges(
        buildChanges(...buildSignedFormInputs(form, { seal: 'no' })),
      );

      expect(data.records.submissions).toMatchObject([
        { status: 'signed', answers: { seal: 'no' } },
      ]);
    });

    it('makes one record and one History entry of a change sent ten times in parallel', async () => {
      const { operator, form } = await createProjectTeam(getServer);
      const changes = buildChanges(...buildSignedFormInputs(form, { seal: 'yes' }));

      await Promise.all(Array.from({ length: 10 }, () => operator.pushChanges(changes)));

      const view = await operator.pullAllPages();
      expect(view.listRecords('submissions')).toHaveLength(1);
      expect(view.listRecords('auditEvents').map(event => event.kind)).toEqual([
        'created',
        'answers_changed',
        'signed',
      ]);
    });

    async function pushEditToSignedForm() {
      const { operator, form } = await createProjectTeam(getServer);
      await operator.pushChanges(buildChanges(...buildSignedFormInputs(form, { seal: 'yes' })));
      const changes = buildChanges(buildAnswerInput(form, { seal: 'no' }));
      return { operator, changes, reply: await operator.pushChanges(changes) };
    }

    it('answers 409 for an edit to a signed form', async () => {
      const { reply } = await pushEditToSignedForm();

      expect(reply).toMatchObject(LOCKED_FORM_REPLY);
    });

    it('repeats the rejection for a retried change', async () => {
      const { operator, changes } = await pushEditToSignedForm();

      expect(await operator.pushChanges(changes)).toMatchObject(LOCKED_FORM_REPLY);
    });

    it('answers 200 when a change applies after a rejected one', async () => {
      const { operator, form } = await createProjectTeam(getServer);

      const reply = await operator.pushChanges(
        buildChanges(buildAnswerInput(form, { seal: 'no' }), buildCreateInput(form)),
      );

      expect(reply).toMatchObject({
        status: 200,
        data: { results: [{ code: 'record_not_found' }, { status: 'applied' }] },
      });
    });

    it('applies a retried change once its missing record has arrived', async () => {
      const { operator, form } = await createProjectTeam(getServer);
      const changes = buildChanges(buildAnswerInput(form, { seal: 'no' }));
      await operator.pushChanges(changes);
      await operator.pushChanges(buildChanges(buildCreateInput(form)));

      expect((await operator.pushChanges(changes)).data.results).toMatchObject([
        { status: 'applied' },
      ]);
    });

    it("shifts a future time back by the sender's skew", async () => {
      const { operator, form } = await createProjectTeam(getServer);
      const [change] = buildChanges(buildCreateInput(form));

      const { data } = await operator.pushChanges(
        [{ ...change!, updatedAt: '2999-01-01T08:00:00.000Z' }],
        '2999-01-01T09:00:00.000Z',
      );

      const ageMs =
        Date.parse(data.serverTime) - Date.parse(data.records.submissions![0]!.createdAt);
      expect(Math.round(ageMs / 60_000)).toBe(60);
    });

    it("answers 403 outside the user's groups", async () => {
      const { signInNonMember, form } = await createProjectTeam(getServer);
      const nonMember = await signInNonMember();

      expect((await nonMember.pushChanges(buildChanges(buildCreateInput(form)))).status).toBe(403);
    });

    it('accepts and marks the work of a user who has just left the group', async () => {
      const { server, operator, signInColleague, form } = await createProjectTeam(getServer);
      await server.updateUser(operator.userId, { groupIds: [] });

      await operator.pushChanges(buildChanges(buildCreateInput(form)));

      const view = await (await signInColleague()).pullAllPages();
      expect(view.listRecords('auditEvents')).toMatchObject([{ isAfterAccessLoss: true }]);
    });

    it("updates the sender's language", async () => {
      const { operator } = await createProjectTeam(getServer);
      const { cursor } = await operator.pullAllPages();

      await operator.pushChanges(
        buildChanges({
          type: 'user.update',
          projectId: null,
          entityId: operator.userId,
          payload: { locale: 'fr' },
        }),
      );

      expect((await operator.pullAllPages(cursor)).listRecords('users')).toMatchObject([
        { locale: 'fr' },
      ]);
    });
  });
}
