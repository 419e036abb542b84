import type { DeliveryStatus } from '@rondel/api-client';
import { Check, Clock, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type TagProps } from '@console/components/Tag';

const STATUS_STYLES: Record<DeliveryStatus, Omit<TagProps, 'children'>> = {
  pending: { tone: 'warning', icon: Clock },
  succeeded: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: X },
};

export function DeliveryStatusTag({ status }: { status: DeliveryStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...STATUS_STYLES[status]}>{t(`integrations.deliveries.statuses.${status}`)}</Tag>;
}
