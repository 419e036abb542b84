import { buildCreateInput } from '@rondel/domain/testing';
import { randomUUID } from 'node:crypto';
import type { GetTestServer } from '../support/testServers';
import { buildChanges, createProjectTeam } from './createProjectTeam';

export function describePullContract(getServer: GetTestServer) {
  describe('GET /sync', () => {
    it('returns only what changed after the cursor', async () => {
      const { operator, form } = await createProjectTeam(getServer);
      await operator.pushChanges(buildChanges(buildCreateInput({ ...form, id: randomUUID() })));
      const { cursor } = await operator.pullAllPages();

      await operator.pushChanges(buildChanges(buildCreateInput(form)));

      expect((await operator.pullAllPages(cursor)).listRecords('submissions')).toMatchObject([
        { id: form.id },
      ]);
    });

    it('repeats a page whose reply was lost', async () => {
      const { operator, form } = await createProjectTeam(getServer);
      const { cursor } = await operator.pullAllPages();
      await operator.pushChanges(buildChanges(buildCreateInput(form)));
      await operator.pullAllPages(cursor);

      expect((await operator.pullAllPages(cursor)).listRecords('submissions')).toHaveLength(1);
    });

    it("requires a full sync for another user's cursor", async () => {
      const { operator, signInNonMember } = await createProjectTeam(getServer);
      const { cursor } = await operator.pullAllPages();

      const { data } = await (await signInNonMember()).sendGet('/sync', { since: cursor });

      expect([data.requiresFullSync, data.cursor, data.records]).toEqual([true, null, {}]);
    });

    it("leaves out another group's project", async () => {
      const { operator, signInNonMember, form } = await createProjectTeam(getServer);
      await operator.pushChanges(buildChanges(buildCreateInput(form)));

      const view = await (await signInNonMember()).pullAllPages();

      expect([view.projectIds, view.listRecords('submissions')]).toEqual([[], []]);
    });

    it('backfills a project when the user joins its group', async () => {
      const { server, operator, signInNonMember, form, groupIds } =
        await createProjectTeam(getServer);
      await operator.pushChanges(buildChanges(buildCreateInput(form)));
      const user = await signInNonMember();
      const { cursor } = await user.pullAllPages();

      await server.updateUser(user.userId, { groupIds });

      expect((await user.pullAllPages(cursor)).listRecords('submissions')).toHaveLength(1);
    });

    it('sends a favourite only to its user', async () => {
      const { operator, signInColleague, projectId } = await createProjectTeam(getServer);
      const colleague = await signInColleague();

      await operator.pushChanges(
        buildChanges({
          type: 'favourite.set',
          projectId,
          entityId: projectId,
          payload: { isFavourite: true },
        }),
      );

      expect((await operator.pullAllPages()).listRecords('favourites')).toHaveLength(1);
      expect((await colleague.pullAllPages()).listRecords('favourites')).toHaveLength(0);
    });
  });

  describe('GET /sync/wait', () => {
    type ProjectTeam = Awaited<ReturnType<typeof createProjectTeam>>;

    it.each<[string, (team: ProjectTeam) => unknown]>([
      [
        'a form is created',
        ({ operator, form }) => operator.pushChanges(buildChanges(buildCreateInput(form))),
      ],
      [
        'the user gains a project',
        ({ server, groupIds }) => server.createProject({ groupIds, templateIds: [] }),
      ],
      [
        'the user is removed',
        ({ server, operator }) => server.setUserRemoved(operator.userId, true),
      ],
    ])('answers when %s', async (_name, makeChange) => {
      const team = await createProjectTeam(getServer);
      const { cursor } = await team.operator.pullAllPages();
      const reply = team.operator.sendGet('/sync/wait', { since: cursor });
      // A round trip lets the first request start waiting.
      await team.operator.pullAllPages(cursor);

      await makeChange(team);

      expect((await reply).data).toEqual({ hasChanges: true });
    });
  });
}
