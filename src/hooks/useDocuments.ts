import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { type DocumentEntry, listDocumentEntries } from '@/database/queries/publications';
import { logError } from '@/utils/logError';
import { useAdapters } from './useAdapters';
import { useLocalMutation } from './useLocalMutation';
import { useLocalQuery } from './useLocalQuery';
import { useSession } from './useSession';

export type OpenOutcome = 'opened' | 'download_failed' | 'viewer_failed';

export function useDocuments(projectId: string): UseQueryResult<DocumentEntry[]> {
  return useLocalQuery({
    key: ['documents', projectId],
    read: db => listDocumentEntries(db, projectId),
  });
}

/** Records a read receipt only once the system viewer has opened the file. */
export function useOpenDocument(): UseMutationResult<OpenOutcome, Error, DocumentEntry> {
  const { changes, media } = useSession();
  const { device } = useAdapters();
  return useLocalMutation(async (entry: DocumentEntry): Promise<OpenOutcome> => {
    const { id, projectId, revision, contentType, title } = entry;
    const uri = await media.loadFileUri(entry).catch(logError);
    if (!uri) {
      return 'download_failed';
    }
    try {
      await device.openDocument({ uri, contentType, title });
    } catch (error) {
      logError(error);
      return 'viewer_failed';
    }
    if (entry.isNew) {
      await changes.submitChanges([
        {
          type: 'receipt.create',
          projectId,
          entityId: id,
          payload: { targetType: 'document', revision },
        },
      ]);
    }
    return 'opened';
  });
}
