import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from './ButtonRow';

interface FormActionsProps {
  submitLabel?: string;
  isSubmitting: boolean;
  onCancel: () => void;
}

export function FormActions({ submitLabel, isSubmitting, onCancel }: FormActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ButtonRow justify="flex-end" mt="xs">
      <Button variant="default" onClick={onCancel}>
        {t('common.cancel')}
      </Button>
      <Button type="submit" loading={isSubmitting}>
        {submitLabel ?? t('common.save')}
      </Button>
    </ButtonRow>
  );
}
