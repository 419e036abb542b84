import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** Without a maximum, browsers accept six-digit years. */
const MAX_VALUE = '2999-12-31T23:59';

export function DateTimeInput(props: TextInputProps): ReactNode {
  return <TextInput type="datetime-local" max={MAX_VALUE} {...props} />;
}
