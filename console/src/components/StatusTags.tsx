import {
  ACTION_STATUS_TONES,
  type ActionStatus,
  FORM_STATE_TONES,
  type FormState,
  STEP_STATE_TONES,
  type StepState,
} from '@rondel/domain';
import {
  Archive,
  Calendar,
  Check,
  CheckCheck,
  Circle,
  type LucideIcon,
  PenLine,
  Play,
  Replace,
  RotateCcw,
  Signature,
  TriangleAlert,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from './Tag';

const FORM_ICONS: Record<FormState, LucideIcon> = {
  draft: PenLine,
  submitted: Signature,
  signed: Check,
  archived: Archive,
  superseded: Replace,
};

const ACTION_ICONS: Record<ActionStatus, LucideIcon> = {
  open: Circle,
  in_progress: Play,
  reopened: RotateCcw,
  done: Check,
  verified: CheckCheck,
};

const STEP_ICONS: Record<StepState, LucideIcon> = {
  planned: Calendar,
  running: Play,
  finished: Check,
  late: TriangleAlert,
};

export function FormStatusTag({ status }: { status: FormState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone={FORM_STATE_TONES[status]} icon={FORM_ICONS[status]}>
      {t(`common.formStatuses.${status}`)}
    </Tag>
  );
}

export function ActionStatusTag({ status }: { status: ActionStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone={ACTION_STATUS_TONES[status]} icon={ACTION_ICONS[status]}>
      {t(`common.actionStatuses.${status}`)}
    </Tag>
  );
}

export function StepStateTag({ state }: { state: StepState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone={STEP_STATE_TONES[state]} icon={STEP_ICONS[state]}>
      {t(`common.stepStates.${state}`)}
    </Tag>
  );
}

export function OverdueTag(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tag tone="danger" icon={TriangleAlert}>
      {t('records.overdue')}
    </Tag>
  );
}
