import type { Submission, SubmissionStatus } from '@rondel/domain';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag, type TagProps } from '../common/Tag';

const APPEARANCES: Record<SubmissionStatus | 'corrected', Omit<TagProps, 'label'>> = {
  draft: { tone: 'neutral', icon: PencilLine },
  submitted: { tone: 'info', icon: Signature },
  signed: { tone: 'success', icon: Check },
  corrected: { tone: 'accent', icon: FilePenLine },
  archived: { tone: 'neutral', icon: Archive },
};

interface SubmissionStatusTagProps {
  submission: Pick<Submission, 'status' | 'supersededById'>;
}

export function SubmissionStatusTag({ submission }: SubmissionStatusTagProps): ReactNode {
  const { t } = useTranslation();
  const isCorrected = submission.supersededById !== null && submission.status !== 'archived';
  const status = isCorrected ? 'corrected' : submission.status;
  return <Tag label={t(`projects.formStatuses.${status}`)} {...APPEARANCES[status]} />;
}
