import type { Template } from '@rondel/api-client';
import { Archive, Check, PenLine } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '@console/components/Tag';

interface TemplateStatusTagProps {
  template: Pick<Template, 'latestVersion' | 'hasUnpublishedChanges' | 'retiredAt'>;
}

export function TemplateStatusTag({ template }: TemplateStatusTagProps): ReactNode {
  const { t } = useTranslation();
  const version = template.latestVersion ?? 0;
  if (template.retiredAt) {
    return <Tag icon={Archive}>{t('templates.statuses.retired')}</Tag>;
  }
  return template.hasUnpublishedChanges ? (
    <Tag tone="warning" icon={PenLine}>
      {t('templates.draftOfVersion', { version: version + 1 })}
    </Tag>
  ) : (
    <Tag tone="success" icon={Check}>
      {t('templates.publishedVersion', { version })}
    </Tag>
  );
}
