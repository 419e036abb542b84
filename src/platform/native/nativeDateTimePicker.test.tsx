import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getNativeDateTimePicker } from './nativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { open } = jest.requireMock('@react-native-community/datetimepicker').DateTimePickerAndroid;

/** Returns the `onChange` of the second render. */
function renderAndroidPickerTwice() {
  open.mockClear();
  jest.replaceProperty(Platform, 'OS', 'android');
  const { Picker } = getNativeDateTimePicker();
  const props = {
    mode: 'date',
    value: new Date(0),
    locale: 'en',
    accessibilityLabel: 'Due',
  } as const;
  const onChange = jest.fn();
  const { rerender } = render(<Picker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />);
  rerender(<Picker {...props} onChange={onChange} onDismiss={jest.fn()} />);
  return onChange;
}

it('does not reopen the Android dialog when its parent renders again', () => {
  renderAndroidPickerTwice();

  expect(open).toHaveBeenCalledTimes(1);
});

it('reports the chosen date to the latest callback', () => {
  const onChange = renderAndroidPickerTwice();

  open.mock.lastCall[0].onValueChange({}, new Date('2027-03-01'));

  expect(onChange).toHaveBeenCalledWith(new Date('2027-03-01'));
});
