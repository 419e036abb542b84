import type { Submission } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormChanges } from '@/hooks/useFormChanges';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useProjectMembers } from '@/hooks/usePeople';
import { AssigneeField } from '../common/AssigneeField';
import { Button } from '../common/Button';
import { DueField } from '../common/DueField';

interface AssignmentSheetProps {
  submission: Submission;
  onSaved: () => void;
}

export function AssignmentSheet({ submission, onSaved }: AssignmentSheetProps): ReactNode {
  const { t } = useTranslation();
  const members = useProjectMembers(submission.projectId);
  const assignForm = useLocalMutation(
    useFormChanges(submission.projectId, submission.id).assignForm,
  );
  const [assigneeId, setAssigneeId] = useState(submission.assigneeId);
  const [dueAt, setDueAt] = useState(submission.dueAt);

  return (
    <>
      <AssigneeField
        members={members}
        assigneeId={assigneeId}
        nullLabel={t('common.unassigned')}
        onChange={setAssigneeId}
      />
      <DueField dueAt={dueAt} onChange={setDueAt} />
      {dueAt !== null && (
        <Button
          label={t('forms.assignment.removeDueDate')}
          variant="secondary"
          onPress={() => setDueAt(null)}
        />
      )}
      <Button
        label={t('common.save')}
        isLoading={assignForm.isPending}
        onPress={() => assignForm.mutate({ assigneeId, dueAt }, { onSuccess: onSaved })}
      />
    </>
  );
}
