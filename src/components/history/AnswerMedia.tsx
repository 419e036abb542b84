import { getPhotos, isSignatureAnswer, type OptionalAnswer } from '@rondel/domain';
import type { ReactNode } from 'react';
import { PhotoGrid } from '../media/PhotoGrid';
import { SignatureImage } from '../media/SignatureImage';

const SIGNATURE_PREVIEW_HEIGHT = 64;

/** The photos or the drawing of an answer. Draws nothing for other answers. */
export function AnswerMedia({ value }: { value: OptionalAnswer }): ReactNode {
  return isSignatureAnswer(value) ? (
    <SignatureImage {...value} height={SIGNATURE_PREVIEW_HEIGHT} />
  ) : (
    <PhotoGrid photos={getPhotos(value)} />
  );
}
