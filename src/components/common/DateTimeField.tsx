import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatters } from '@/hooks/useFormatters';
import type { DateTimePickerProps } from '@/platform/dateTimePicker';
import { useOverlays } from '../overlay/OverlayContext';
import { Button } from './Button';
import { SelectField } from './SelectField';

interface DateTimeFieldProps {
  label: string;
  isLabelHidden?: boolean;
  /** The part of `value` that the user edits; the other part is kept. */
  mode: DateTimePickerProps['mode'];
  value: Date | null;
  error?: string | null;
  onChange: (value: Date) => void;
  style?: StyleProp<ViewStyle>;
}

/** Holds an inline picker's edits until the user confirms them. */
function InlinePicker({
  value: initialValue,
  onChange,
  ...pickerProps
}: DateTimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { Picker } = useAdapters().dateTimePicker;
  const [value, setValue] = useState(initialValue);
  return (
    <>
      <Picker {...pickerProps} value={value} onChange={setValue} />
      <Button label={t('common.done')} onPress={() => onChange(value)} />
    </>
  );
}

/** Opens the platform's date or time picker. */
export function DateTimeField({
  mode,
  value,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate, formatTime } = useFormatters();
  const { showOverlay } = useOverlays();
  const { presentation, Picker } = useAdapters().dateTimePicker;
  const [dialogValue, setDialogValue] = useState<Date | null>(null);
  const pickerProps = { mode, locale, accessibilityLabel: fieldProps.label };
  const formatValue = mode === 'date' ? formatDate : formatTime;

  function finishPicking(pickedValue?: Date): void {
    setDialogValue(null);
    if (pickedValue) {
      onChange(pickedValue);
    }
  }

  async function openPicker(): Promise<void> {
    const initialValue = value ?? new Date();
    if (presentation === 'dialog') {
      setDialogValue(initialValue);
      return;
    }
    finishPicking(
      await showOverlay<Date>({
        title: fieldProps.label,
        renderContent: close => (
          <InlinePicker
            {...pickerProps}
            value={initialValue}
            onChange={close}
            onDismiss={() => close()}
          />
        ),
      }),
    );
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? Calendar : Clock}
        valueLabel={value && formatValue(value.toISOString())}
        placeholder={t(mode === 'date' ? 'common.chooseDate' : 'common.chooseTime')}
        onPress={openPicker}
      />
      {dialogValue && (
        <Picker
          {...pickerProps}
          value={dialogValue}
          onChange={finishPicking}
          onDismiss={() => finishPicking()}
        />
      )}
    </>
  );
}
