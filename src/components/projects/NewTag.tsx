import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

/** Marks a template version or a document revision that the user has not opened. */
export function NewTag(): ReactNode {
  const { t } = useTranslation();
  return <Tag label={t('projects.newBadge')} tone="success" />;
}
