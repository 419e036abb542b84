import { randomUUID } from 'node:crypto';
import { PNG_BASE64 } from '../support/MemoryFileStore';
import type { GetTestServer } from '../support/testServers';
import { createProjectTeam } from './createProjectTeam';

export function describeMediaContract(getServer: GetTestServer) {
  async function uploadImage() {
    const team = await createProjectTeam(getServer);
    const mediaId = randomUUID();
    await team.operator.uploadImage(team.projectId, mediaId);
    return { ...team, mediaId };
  }

  describe('/media', () => {
    it('returns the uploaded bytes to a colleague', async () => {
      const { signInColleague, mediaId } = await uploadImage();

      const { data } = await (await signInColleague()).downloadMedia(mediaId);

      expect(Buffer.from(data).toString('base64')).toBe(PNG_BASE64);
    });

    it('accepts a retried upload', async () => {
      const { operator, projectId, mediaId } = await uploadImage();

      expect((await operator.uploadImage(projectId, mediaId)).status).toBe(201);
    });

    it('answers 404 for a file that has not arrived', async () => {
      const { operator } = await createProjectTeam(getServer);

      expect((await operator.downloadMedia(randomUUID())).status).toBe(404);
    });

    it('refuses an upload by a user outside the project', async () => {
      const { signInNonMember, projectId } = await createProjectTeam(getServer);
      const nonMember = await signInNonMember();

      expect((await nonMember.uploadImage(projectId, randomUUID())).status).toBe(403);
    });

    it('hides a file from a user outside the project', async () => {
      const { signInNonMember, mediaId } = await uploadImage();
      const nonMember = await signInNonMember();

      expect((await nonMember.downloadMedia(mediaId)).status).toBe(404);
    });
  });
}
