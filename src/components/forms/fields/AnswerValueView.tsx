import { isBlank, isSignatureAnswer } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from '../../common/AppText';
import { PhotoGrid } from '../../media/PhotoGrid';
import { SignatureImage } from '../../media/SignatureImage';
import type { AnswerProps } from './AnswerProps';

/** An answer's text, photos or signature. */
export function AnswerValueView({ field, value }: AnswerProps): ReactNode {
  const { formatAnswer } = useFormatters();
  if (isBlank(value)) {
    return <AppText color="mutedText">{formatAnswer(field, value)}</AppText>;
  }
  if (Array.isArray(value)) {
    return <PhotoGrid photos={value} />;
  }
  return (
    <>
      {isSignatureAnswer(value) && <SignatureImage mediaId={value.mediaId} name={value.name} />}
      <AppText
        variant="cardTitle"
        weight={field.type === 'text' ? 'regular' : 'semibold'}
        selectable
      >
        {formatAnswer(field, value)}
      </AppText>
    </>
  );
}
