import { getPhotos, isSignatureAnswer, type OptionalAnswer, type RecordSet } from '@rondel/domain';
import {
  LOGO_CONTENT_TYPE,
  type MediaFile,
  PHOTO_CONTENT_TYPE,
  SIGNATURE_CONTENT_TYPE,
} from './mediaPaths';

function listAnswerFiles(value: OptionalAnswer): MediaFile[] {
  return isSignatureAnswer(value)
    ? [{ mediaId: value.mediaId, contentType: SIGNATURE_CONTENT_TYPE }]
    : getPhotos(value).map(({ mediaId }) => ({ mediaId, contentType: PHOTO_CONTENT_TYPE }));
}

/** Returns the files that the records show. Documents come last, because they are the largest. */
export function listRecordFiles({
  organisations = [],
  signatures = [],
  submissions = [],
  actions = [],
  messages = [],
  documents = [],
}: RecordSet): MediaFile[] {
  return [
    ...organisations.flatMap(({ logoMediaId: mediaId }) =>
      mediaId ? [{ mediaId, contentType: LOGO_CONTENT_TYPE }] : [],
    ),
    ...signatures.map(({ mediaId }) => ({ mediaId, contentType: SIGNATURE_CONTENT_TYPE })),
    ...submissions.flatMap(({ answers }) =>
      Object.values(answers)
        .filter(value => typeof value === 'object')
        .flatMap(listAnswerFiles),
    ),
    ...actions.flatMap(({ sourceAnswer }) => listAnswerFiles(sourceAnswer?.value)),
    ...messages.flatMap(({ photo }) => listAnswerFiles(photo && [photo])),
    ...documents,
  ];
}
