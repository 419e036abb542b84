import { Button, Menu } from '@mantine/core';
import { Check, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { SelectOption } from '@console/hooks/useOptions';

interface PillMenuProps {
  icon: LucideIcon;
  value: string;
  options: SelectOption[];
  onChange: (value: string) => void;
}

export function PillMenu({ icon: Icon, value, options, onChange }: PillMenuProps): ReactNode {
  const selectedOption = options.find(option => option.value === value) ?? options[0];
  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <Button variant="default" leftSection={<Icon size={16} />} maw={{ base: '100%', xs: 280 }}>
          {selectedOption?.label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown mah={360} maw={360} style={{ overflowY: 'auto' }}>
        {options.map(option => (
          <Menu.Item
            key={option.value}
            aria-current={option.value === value}
            rightSection={option.value === value && <Check size={16} />}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
