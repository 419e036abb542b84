import { Button, type ButtonProps, type ElementProps } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

export function AddButton(
  props: ButtonProps & ElementProps<'button', keyof ButtonProps>,
): ReactNode {
  return (
    <Button
      variant="subtle"
      size="compact-sm"
      h={32}
      w="fit-content"
      c="primary"
      leftSection={<Plus size={16} />}
      {...props}
    />
  );
}
