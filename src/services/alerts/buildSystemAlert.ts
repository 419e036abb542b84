import type { Locale, Notification } from '@rondel/domain';
import { i18n } from '@/i18n/i18n';
import type { SystemAlert } from '@/platform/notifier';

export function buildSystemAlert(notification: Notification, locale: Locale): SystemAlert {
  const t = i18n.getFixedT(locale);
  const { id, kind, title, actorName, projectId, targetType, targetId, fieldId } = notification;
  return {
    id,
    title: t(`alerts.kinds.${kind}`),
    body: actorName ? `${title} · ${actorName}` : title,
    channelName: t('alerts.channelName'),
    link: { kind, projectId, targetType, targetId, fieldId },
  };
}
