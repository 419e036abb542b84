import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LANGUAGE_TAGS } from '@rondel/domain';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { logError } from '@/utils/logError';
import type { DateTimePicker, DateTimePickerProps } from '../dateTimePicker';

function IosPicker({
  mode,
  value,
  locale,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactNode {
  return (
    <SystemPicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={LANGUAGE_TAGS[locale]}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

/** The library's component reopens its dialog whenever a callback changes, which resets the selection. */
function AndroidPicker({ mode, value, onChange, onDismiss }: DateTimePickerProps): ReactNode {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);
  const timestamp = value.getTime();
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(timestamp),
      is24Hour: true,
      onValueChange: (_event, date) => handleChange(date),
      onDismiss: () => handleDismiss(),
      onError: error => {
        logError(error);
        handleDismiss();
      },
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(logError);
    };
  }, [mode, timestamp]);
  return null;
}

export function getNativeDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidPicker }
    : { presentation: 'inline', Picker: IosPicker };
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
