import { isCalendarDate } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useFormatters } from '@/hooks/useFormatters';
import { formatCalendarDate } from '@/utils/calendarWeeks';
import { DateTimeField } from '../../common/DateTimeField';
import { useFormContext } from '../FormContext';
import type { AnswerInputProps } from './AnswerProps';

/** The picker works in the phone's time zone, and the answer is the day that it shows. */
export function DateInput({ field, value, error }: AnswerInputProps): ReactNode {
  const { createMoment } = useFormatters();
  const { editor } = useFormContext();
  return (
    <DateTimeField
      label={field.label}
      isLabelHidden
      mode="date"
      value={
        typeof value === 'string' && isCalendarDate(value) ? createMoment(value).toDate() : null
      }
      error={error}
      onChange={date => editor.setAnswer(field.id, formatCalendarDate(date))}
    />
  );
}
