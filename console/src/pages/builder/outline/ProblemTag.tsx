import { TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@console/components/Tag';

export function ProblemTag(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone="warning" icon={TriangleAlert}>
      {t('builder.tags.problem')}
    </Tag>
  );
}
