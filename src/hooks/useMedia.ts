import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { MediaLibrary } from '@/services/media/MediaLibrary';
import { PHOTO_CONTENT_TYPE, SIGNATURE_CONTENT_TYPE } from '@/services/media/mediaPaths';
import { useSession } from './useSession';
import { useSyncStatus } from './useSync';

const FIRST_POLL_INTERVAL_MS = 2000;
const MAX_POLL_INTERVAL_MS = 30_000;

const CONTENT_TYPES = { photo: PHOTO_CONTENT_TYPE, signature: SIGNATURE_CONTENT_TYPE };

/** `uploading` means that the file has not yet left its author's phone. */
export type MissingMediaStatus = 'loading' | 'uploading' | 'offline' | 'failed';

export type MediaState = { status: 'ready'; uri: string } | { status: MissingMediaStatus };

/** Loads an image from the phone or the server, and keeps trying until it has arrived. */
export function useMediaUri(mediaId: string, kind: keyof typeof CONTENT_TYPES): MediaState {
  const { media } = useSession();
  const isOnline = useSyncStatus(status => status.isOnline);
  const {
    data: uri,
    isFetched,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['media', mediaId, kind],
    queryFn: () => media.loadFileUri({ mediaId, contentType: CONTENT_TYPES[kind] }),
    staleTime: ({ state }) => (state.data ? Infinity : 0),
    refetchInterval: ({ state }) => {
      const attemptCount = state.dataUpdateCount + state.errorUpdateCount;
      const intervalMs = Math.min(attemptCount * FIRST_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS);
      return isOnline && !state.data && intervalMs;
    },
  });

  const reloadMissingFile = useEffectEvent(() => {
    if (!uri) {
      void refetch({ cancelRefetch: false });
    }
  });
  useEffect(() => {
    if (isOnline) {
      reloadMissingFile();
    }
  }, [isOnline]);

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

/** A saved file uploads once a change refers to its media id. */
export function useMediaWriter(): Pick<MediaLibrary, 'savePhoto' | 'saveSignatureImage'> {
  return useSession().media;
}
