import type { Locale } from '@rondel/domain';
import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  locale: Locale;
  accessibilityLabel: string;
  onChange: (value: Date) => void;
  /** A `dialog` picker was closed without a choice. */
  onDismiss: () => void;
}

export interface DateTimePicker {
  /** `inline` draws a control and reports each edit. `dialog` opens on mount and reports once. */
  presentation: 'inline' | 'dialog';
  Picker: ComponentType<DateTimePickerProps>;
}
