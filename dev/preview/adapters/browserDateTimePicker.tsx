import moment from 'moment';
import type { ReactNode } from 'react';
import type { DateTimePicker, DateTimePickerProps } from '@/platform/dateTimePicker';

function Picker({ mode, value, accessibilityLabel, onChange }: DateTimePickerProps): ReactNode {
  const parts = { date: moment(value).format('YYYY-MM-DD'), time: moment(value).format('HH:mm') };

  function changePart(text: string): void {
    const nextParts = { ...parts, [mode]: text };
    if (text !== '') {
      onChange(new Date(`${nextParts.date}T${nextParts.time}`));
    }
  }

  return (
    <input
      className="date-time-picker"
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      onChange={event => changePart(event.target.value)}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = { presentation: 'inline', Picker };
