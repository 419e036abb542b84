import { getPushHttpStatus } from '@rondel/domain';
import type { AuthSessions } from './AuthSessions';
import { hasChanges, pullPage } from './feed';
import type { Reply, Request, Routes } from './httpAdapter';
import { ProblemError } from './ProblemError';
import { pushChanges } from './pushChanges';
import type { ServerStore } from './ServerStore';

const WAIT_TIMEOUT_MS = 25_000;

interface RouteContext {
  store: ServerStore;
  auth: AuthSessions;
  pageRecordCount: number;
}

function waitForChanges({ store, auth }: RouteContext, request: Request): Promise<Reply> {
  const { id: userId } = auth.authenticateUser(request.accessToken);
  const hasUnpulledChanges = (): boolean => hasChanges(store, userId, request.query.get('since'));
  return new Promise(resolve => {
    const unsubscribe = store.writes.subscribe(() => hasUnpulledChanges() && sendReply());
    const timer = setTimeout(sendReply, WAIT_TIMEOUT_MS);
    request.signal?.addEventListener?.('abort', sendReply);

    function sendReply(): void {
      unsubscribe();
      clearTimeout(timer);
      request.signal?.removeEventListener?.('abort', sendReply);
      resolve({ body: { hasChanges: hasUnpulledChanges() } });
    }

    if (hasUnpulledChanges()) {
      sendReply();
    }
  });
}

function uploadMedia({ store, auth }: RouteContext, { accessToken, query, file }: Request): Reply {
  const user = auth.authenticateUploader(accessToken);
  const id = query.get('id');
  const projectId = query.get('projectId');
  if (!id || !projectId || !file) {
    throw new ProblemError('invalid_request');
  }
  const access = store.getProjectAccess(user, projectId);
  if (access === 'denied' || access === 'not_found') {
    throw new ProblemError(access === 'denied' ? 'forbidden' : 'not_found');
  }
  if (!store.tables.media.has(id)) {
    store.tables.media.set(id, { projectId, content: file });
  }
  return { status: 201, body: { id, contentType: file.type, byteCount: file.size } };
}

function downloadMedia({ store, auth }: RouteContext, { accessToken, pathId }: Request): Reply {
  const user = auth.authenticateUser(accessToken);
  const file = store.tables.media.get(pathId ?? '');
  if (!file || (file.projectId && store.getProjectAccess(user, file.projectId) !== 'member')) {
    throw new ProblemError('not_found');
  }
  return { body: file.content };
}

export function createRoutes(context: RouteContext): Routes {
  const { store, auth } = context;
  return {
    'POST /auth/start': ({ json }) => ({ body: auth.requestCode(JSON.parse(json).email) }),
    'POST /auth/verify': ({ json }) => {
      const { email, code } = JSON.parse(json);
      return { body: auth.verifyCode(email, code) };
    },
    'POST /auth/refresh': ({ json }) => ({
      body: auth.refreshAuthSession(JSON.parse(json).refreshToken),
    }),
    'POST /auth/logout': ({ json }) => {
      auth.revokeAuthSession(JSON.parse(json).refreshToken);
      return { status: 204 };
    },
    'POST /devices': ({ accessToken, json }) => {
      auth.savePushToken(accessToken, JSON.parse(json).token);
      return { status: 204 };
    },
    'GET /sync': ({ accessToken, query }) => {
      const user = auth.authenticateUser(accessToken);
      return { body: pullPage(store, user, query.get('since'), context.pageRecordCount) };
    },
    'POST /sync/push': ({ accessToken, json }) => {
      const body = pushChanges(store, auth.authenticateUploader(accessToken), JSON.parse(json));
      return { status: getPushHttpStatus(body.results), body };
    },
    'GET /sync/wait': request => waitForChanges(context, request),
    'POST /media': request => uploadMedia(context, request),
    'GET /media/:id': request => downloadMedia(context, request),
  };
}
