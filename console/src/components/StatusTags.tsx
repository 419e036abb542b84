import type { ActionStatus, StepState, SubmissionStatus } from '@rondel/domain';
import {
  Archive,
  Calendar,
  Check,
  CheckCheck,
  Circle,
  PenLine,
  Play,
  RotateCcw,
  Signature,
  TriangleAlert,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type TagProps } from './Tag';

type TagStyle = Omit<TagProps, 'children'>;

const FORM_STYLES: Record<SubmissionStatus, TagStyle> = {
  draft: { tone: 'neutral', icon: PenLine },
  submitted: { tone: 'info', icon: Signature },
  signed: { tone: 'success', icon: Check },
  archived: { tone: 'neutral', icon: Archive },
};

const ACTION_STYLES: Record<ActionStatus, TagStyle> = {
  open: { tone: 'neutral', icon: Circle },
  in_progress: { tone: 'warning', icon: Play },
  reopened: { tone: 'danger', icon: RotateCcw },
  done: { tone: 'info', icon: Check },
  verified: { tone: 'success', icon: CheckCheck },
};

const STEP_STYLES: Record<StepState, TagStyle> = {
  planned: { tone: 'neutral', icon: Calendar },
  running: { tone: 'info', icon: Play },
  finished: { tone: 'success', icon: Check },
  late: { tone: 'danger', icon: TriangleAlert },
};

export function FormStatusTag({ status }: { status: SubmissionStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...FORM_STYLES[status]}>{t(`common.formStatuses.${status}`)}</Tag>;
}

export function ActionStatusTag({ status }: { status: ActionStatus }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...ACTION_STYLES[status]}>{t(`common.actionStatuses.${status}`)}</Tag>;
}

export function StepStateTag({ state }: { state: StepState }): ReactNode {
  const { t } = useTranslation();
  return <Tag {...STEP_STYLES[state]}>{t(`common.stepStates.${state}`)}</Tag>;
}
