import { startTemporaryServer } from '../../dev/support/temporaryServer';
import { startPreviewServer } from './previewServer';

/** Serves the builds that `npm run test:e2e` made. The server itself serves the console. */
export default async function startServices() {
  const server = await startTemporaryServer();
  const previewServer = await startPreviewServer(server);
  return async () => {
    await previewServer.close();
    await server.stop();
  };
}
