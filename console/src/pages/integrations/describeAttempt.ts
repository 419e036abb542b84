import type { DeliveryAttempt } from '@rondel/api-client';
import type { TFunction } from 'i18next';

export function describeAttempt(
  t: TFunction,
  { outcome, responseStatus }: DeliveryAttempt,
): string {
  return t(`integrations.deliveries.outcomes.${outcome}`, { status: responseStatus });
}
