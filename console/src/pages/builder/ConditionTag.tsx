import { GitBranch } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@console/components/Tag';

export function ConditionTag({ conditionText }: { conditionText: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone="info" icon={GitBranch}>
      {t('builder.tags.condition', { conditionText })}
    </Tag>
  );
}
