import { FORM_STATE_TONES, getFormState, type FormState, type Submission } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../common/Tag';

const STATE_ICONS: Record<FormState, LucideIcon> = {
  draft: PencilLine,
  submitted: Signature,
  signed: Check,
  superseded: FilePenLine,
  archived: Archive,
};

interface SubmissionStatusTagProps {
  submission: Pick<Submission, 'status' | 'supersededById'>;
}

export function SubmissionStatusTag({ submission }: SubmissionStatusTagProps): ReactNode {
  const { t } = useTranslation();
  const state = getFormState(submission);
  return (
    <Tag
      label={t(`projects.formStatuses.${state}`)}
      tone={FORM_STATE_TONES[state]}
      icon={STATE_ICONS[state]}
    />
  );
}
