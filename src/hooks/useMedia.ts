import { type Answers, isSignatureAnswer, listValueMediaIds } from '@rondel/domain';
import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import type { MediaLibrary } from '@/services/media/MediaLibrary';
import {
  LOGO_CONTENT_TYPE,
  PHOTO_CONTENT_TYPE,
  SIGNATURE_CONTENT_TYPE,
} from '@/services/media/mediaPaths';
import { useSession } from './useSession';
import { useSyncStatus } from './useSync';

const POLL_INTERVAL_STEP_MS = 2000;
const MAX_POLL_INTERVAL_MS = 30_000;

const CONTENT_TYPES = {
  photo: PHOTO_CONTENT_TYPE,
  signature: SIGNATURE_CONTENT_TYPE,
  logo: LOGO_CONTENT_TYPE,
};

type MediaKind = keyof typeof CONTENT_TYPES;

/** `uploading` means that the file has not yet left its author's phone. */
export type MissingMediaStatus = 'loading' | 'uploading' | 'offline' | 'failed';

export type MediaState = { status: 'ready'; uri: string } | { status: MissingMediaStatus };

/** Polls a missing file while online. Offline it looks on the phone once, then waits to be enabled again. */
function buildUriQuery(
  media: MediaLibrary,
  isOnline: boolean,
  mediaId: string,
  kind: MediaKind,
): UseQueryOptions<string | null> {
  return {
    queryKey: ['media', mediaId, kind],
    queryFn: () => media.loadFileUri({ mediaId, contentType: CONTENT_TYPES[kind] }),
    enabled: query => isOnline || !query.isFetched(),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => {
      const attemptCount = state.dataUpdateCount + state.errorUpdateCount;
      return !state.data && Math.min(attemptCount * POLL_INTERVAL_STEP_MS, MAX_POLL_INTERVAL_MS);
    },
    // Sync may download or delete the file while nothing shows it.
    gcTime: 0,
  };
}

/** Loads an image from the phone or the server, and keeps trying until it has arrived. */
export function useMediaUri(mediaId: string, kind: MediaKind): MediaState {
  const { media } = useSession();
  const isOnline = useSyncStatus(status => status.isOnline);
  const { data: uri, isFetched, isError } = useQuery(buildUriQuery(media, isOnline, mediaId, kind));
  if (uri) {
    return { status: 'ready', uri };
  }
  if (!isFetched) {
    return { status: 'loading' };
  }
  if (!isOnline) {
    return { status: 'offline' };
  }
  return { status: uri === null && !isError ? 'uploading' : 'failed' };
}

/** Returns whether every photo and signature in `answerSets` is on the phone, and downloads the rest. */
export function useAreMediaAvailable(answerSets: Answers[]): boolean {
  const { media } = useSession();
  const isOnline = useSyncStatus(status => status.isOnline);
  const kindsByMediaId = new Map<string, MediaKind>();
  for (const value of answerSets.flatMap(answers => Object.values(answers))) {
    for (const mediaId of listValueMediaIds(value)) {
      kindsByMediaId.set(mediaId, isSignatureAnswer(value) ? 'signature' : 'photo');
    }
  }
  return useQueries({
    queries: [...kindsByMediaId].map(([mediaId, kind]) =>
      buildUriQuery(media, isOnline, mediaId, kind),
    ),
    combine: results => results.every(result => Boolean(result.data)),
  });
}

/** A saved file uploads once a change refers to its media id. */
export function useMediaWriter(): Pick<MediaLibrary, 'savePhoto' | 'saveSignatureImage'> {
  return useSession().media;
}
