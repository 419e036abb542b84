import type { Submission } from '@rondel/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { IconLabel } from '../common/IconLabel';
import { Tag } from '../common/Tag';

interface SubmissionTimeProps {
  summary: Pick<Submission, 'status' | 'dueAt' | 'signedAt' | 'updatedAt'>;
}

/** A draft's deadline, or else when the form was signed or last changed. */
export function SubmissionTime({ summary }: SubmissionTimeProps): ReactNode {
  const { t } = useTranslation();
  const { getDayOffset, formatDayTime, formatTime } = useFormatters();
  const now = useNow();
  const { status, dueAt, signedAt, updatedAt } = summary;

  if (status !== 'draft' || dueAt === null) {
    return <IconLabel icon={Calendar} label={formatDayTime(signedAt ?? updatedAt, now)} />;
  }
  const time = formatDayTime(dueAt, now);
  if (dueAt <= now) {
    return <Tag tone="danger" icon={TriangleAlert} label={t('projects.overdueSince', { time })} />;
  }
  const dayOffset = getDayOffset(dueAt, now);
  const relativeKey = (['projects.dueToday', 'projects.dueTomorrow'] as const)[dayOffset];
  const label = relativeKey
    ? t(relativeKey, { time: formatTime(dueAt) })
    : t('projects.dueAt', { time });
  return <IconLabel icon={Clock} label={label} />;
}
