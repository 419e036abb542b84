import type { DeliveryAttempt, DeliveryStatus } from '@rondel/api-client';
import type { TFunction } from 'i18next';
import { Check, Clock, X } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type TagProps } from '@console/components/Tag';

export const LIST_REFRESH_INTERVAL_MS = 5000;

const STATUS_STYLES: Record<DeliveryStatus, Omit<TagProps, 'children'>> = {
  pending: { tone: 'warning', icon: Clock },
  succeeded: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: X },
};

export function DeliveryStatusTag({ status }: { status: DeliveryStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...STATUS_STYLES[status]}>{t(`integrations.deliveries.statuses.${status}`)}</Tag>;
}

export function describeAttempt(
  t: TFunction,
  { outcome, responseStatus }: DeliveryAttempt,
): string {
  return t(`integrations.deliveries.outcomes.${outcome}`, { status: responseStatus });
}
