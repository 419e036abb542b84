import { Switch } from '@mantine/core';
import type { ReactNode } from 'react';

const STYLES = {
  body: { justifyContent: 'space-between' },
  label: { fontSize: 14, fontWeight: 600 },
  description: { fontSize: 12 },
};

interface SwitchRowProps {
  label: string;
  description?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function SwitchRow({ onChange, ...switchProps }: SwitchRowProps): ReactNode {
  return (
    <Switch
      size="md"
      labelPosition="left"
      styles={STYLES}
      onChange={({ target }) => onChange(target.checked)}
      {...switchProps}
    />
  );
}
