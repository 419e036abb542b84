import type { TemporaryServer } from '../../dev/support/temporaryServer';
import type { TestEnvironment } from './environment';

/** Serves the built phone preview against `server`, and sets what `getEnvironment` returns. */
export async function startPreviewServer({ stop, serverProcess, ...server }: TemporaryServer) {
  Object.assign(process.env, { RONDEL_API_URL: server.apiUrl, MAIL_INBOX_URL: server.inboxUrl });
  const { preview } = await import('vite');
  const previewServer = await preview({
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'silent',
    preview: { host: '127.0.0.1', port: 0 },
  });

  const environment: TestEnvironment = {
    ...server,
    previewUrl: previewServer.resolvedUrls!.local[0]!,
  };
  process.env.RONDEL_TEST_ENVIRONMENT = JSON.stringify(environment);
  return previewServer;
}
