import { Anchor } from '@mantine/core';
import { formatReference } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

export function FormLink({ submissionId }: { submissionId: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Anchor component={Link} to={`/forms/${submissionId}`} size="sm" fw={600} underline="always">
      {t('records.openForm', { reference: formatReference(submissionId) })}
    </Anchor>
  );
}
