import { type EditStamp, type Field, isBlank } from '@rondel/domain';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useCurrentUser } from '@/hooks/usePeople';
import { AppText } from '../../common/AppText';
import { IconLabel } from '../../common/IconLabel';
import { Row } from '../../common/Row';
import { useFormContext } from '../FormContext';
import { AnswerAuthor } from './AnswerAuthor';
import type { AnswerProps } from './AnswerProps';

interface FieldFootnotesProps extends AnswerProps {
  stamp: EditStamp | undefined;
}

function useRangeText({ type, min, max }: Field): string | null {
  const { t } = useTranslation();
  const { formatAnswer } = useFormatters();
  const bounds = { min: formatAnswer({ type }, min), max: formatAnswer({ type }, max) };
  if (min === undefined) {
    return max === undefined ? null : t('fields.range.atMost', bounds);
  }
  return t(max === undefined ? 'fields.range.atLeast' : 'fields.range.between', bounds);
}

function PreviousReading({ field }: { field: Field }): ReactNode {
  const { t } = useTranslation();
  const { formatAnswer, formatDate } = useFormatters();
  const lastForm = useFormContext().previousChecks?.lastForm;
  const reading = lastForm?.answers[field.id];
  if (!lastForm || typeof reading !== 'number') {
    return null;
  }
  const label = t('fields.previousReading', {
    reading: formatAnswer(field, reading),
    date: formatDate(lastForm.signedAt),
  });
  return <IconLabel icon={RotateCcwClock} label={label} />;
}

/** The valid range, the colleague who gave the answer, and the equipment's previous reading. */
export function FieldFootnotes({ field, value, stamp }: FieldFootnotesProps): ReactNode {
  const { canEdit } = useFormContext();
  const userId = useCurrentUser().id;
  const rangeText = useRangeText(field);
  const showsRange = canEdit && rangeText !== null;
  const showsAuthor = stamp !== undefined && stamp.authorId !== userId && !isBlank(value);

  return (
    <>
      {(showsRange || showsAuthor) && (
        <Row isSpread canWrap>
          {showsRange && (
            <AppText variant="detail" color="mutedText">
              {rangeText}
            </AppText>
          )}
          {showsAuthor && <AnswerAuthor stamp={stamp} />}
        </Row>
      )}
      <PreviousReading field={field} />
    </>
  );
}
