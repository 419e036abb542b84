import { Stack } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactNode } from 'react';
import { Dialog } from './Dialog';
import { FormActions } from './FormActions';

interface FormDialogProps<Values> {
  title: string;
  form: UseFormReturnType<Values>;
  width?: number;
  submitLabel?: string;
  isSubmitting: boolean;
  onSubmit: (values: Values) => void;
  onClose: () => void;
  children: ReactNode;
}

/** Once `form` is edited, only the close and cancel buttons discard its input. */
export function FormDialog<Values>({
  title,
  form,
  width = 480,
  submitLabel,
  isSubmitting,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values>): ReactNode {
  const isPristine = !form.isDirty();
  return (
    <Dialog
      title={title}
      size={width}
      onClose={onClose}
      closeOnClickOutside={isPristine}
      closeOnEscape={isPristine}
    >
      <form onSubmit={form.onSubmit(values => onSubmit(values))}>
        <Stack gap="sm">
          {children}
          <FormActions submitLabel={submitLabel} isSubmitting={isSubmitting} onCancel={onClose} />
        </Stack>
      </form>
    </Dialog>
  );
}
