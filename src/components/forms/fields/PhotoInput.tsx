import { getPhotos, type Photo } from '@rondel/domain';
import type { ReactNode } from 'react';
import { InlineError } from '../../common/InlineError';
import { PhotoButtons } from '../../media/PhotoButtons';
import { PhotoGrid } from '../../media/PhotoGrid';
import type { PhotoListUpdate } from '../../media/PhotoViewer';
import { useFormContext } from '../FormContext';
import type { AnswerInputProps } from './AnswerProps';

export function PhotoInput({ field, value, error }: AnswerInputProps): ReactNode {
  const { editor } = useFormContext();
  const photos = getPhotos(value);

  function updatePhotos(update: PhotoListUpdate): void {
    void editor.setAnswer(field.id, storedValue => update(getPhotos(storedValue)));
  }

  function addPhotos(newPhotos: Photo[]): void {
    updatePhotos(storedPhotos => [
      ...storedPhotos,
      ...newPhotos.filter(({ mediaId }) => !storedPhotos.some(photo => photo.mediaId === mediaId)),
    ]);
  }

  return (
    <>
      <PhotoGrid photos={photos} onChange={updatePhotos} />
      <PhotoButtons photoCount={photos.length} onAdd={addPhotos} />
      <InlineError message={error} />
    </>
  );
}
