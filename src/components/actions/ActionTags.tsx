import {
  ACTION_STATUS_TONES,
  formatActionStatus,
  isActionOpen,
  isActionOverdue,
  type ActionItem,
  type ActionStatus,
} from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { Tag } from '../common/Tag';

export const ACTION_STATUS_ICONS: Record<ActionStatus, LucideIcon> = {
  open: CircleDot,
  in_progress: Play,
  done: Check,
  verified: CheckCheck,
  reopened: RotateCcw,
};

interface ActionStatusTagProps {
  status: ActionStatus;
  /** For a status that the action had earlier, which asks for no next step. */
  isPast?: boolean;
}

export function ActionStatusTag({ status, isPast }: ActionStatusTagProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const label =
    status === 'done' && !isPast ? t('actions.doneToVerify') : formatActionStatus(status, locale);
  return (
    <Tag label={label} tone={ACTION_STATUS_TONES[status]} icon={ACTION_STATUS_ICONS[status]} />
  );
}

export function ActionDueTag({
  action,
}: {
  action: Pick<ActionItem, 'status' | 'dueAt'>;
}): ReactNode {
  const { t } = useTranslation();
  const { getDayOffset, formatDay } = useFormatters();
  const now = useNow();
  const dayOffset = getDayOffset(action.dueAt, now);

  if (isActionOverdue(action, now)) {
    const label =
      dayOffset === 0 ? t('actions.overdue') : t('actions.daysOverdue', { count: -dayOffset });
    return <Tag label={label} tone="danger" icon={TriangleAlert} />;
  }
  if (isActionOpen(action) && dayOffset === 0) {
    return <Tag label={t('actions.dueToday')} tone="warning" icon={Clock} />;
  }
  return <Tag label={formatDay(action.dueAt, now)} icon={Calendar} />;
}
