import { Alert, Button, Group } from '@mantine/core';
import type { Template } from '@rondel/api-client';
import { restoreTemplateMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface RetiredAlertProps {
  templateId: string;
  onRestored: (template: Template) => void;
}

export function RetiredAlert({ templateId, onRestored }: RetiredAlertProps): ReactNode {
  const { t } = useTranslation();
  const restoration = useMutation({ ...restoreTemplateMutation(), onSuccess: onRestored });
  return (
    <Alert color="info" py="xs">
      <Group justify="space-between">
        {t('builder.retiredMessage')}
        <Button
          size="xs"
          variant="default"
          loading={restoration.isPending}
          onClick={() => restoration.mutate({ path: { id: templateId } })}
        >
          {t('templates.restore')}
        </Button>
      </Group>
    </Alert>
  );
}
