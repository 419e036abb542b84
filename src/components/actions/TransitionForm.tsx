import { type ActionItem, isCommentRequired, MAX_TEXT_LENGTH } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransitionAction } from '@/hooks/useActionChanges';
import { useTextValidation } from '@/hooks/useTextValidation';
import { useTextDraft } from '@/hooks/useTextDraft';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';
import { PhotoButtons } from '../media/PhotoButtons';
import { useIsImportingPhoto } from '../media/usePhotoPicker';
import { DraftPhoto } from '../messages/DraftPhoto';

/** The statuses that need an explanation. */
export type ExplainedStatus = 'done' | 'reopened';

interface TransitionFormProps {
  action: ActionItem;
  status: ExplainedStatus;
  onSaved: () => void;
}

/** Asks what was done, or why the action is reopened, with an optional photo. */
export function TransitionForm({ action, status, onSaved }: TransitionFormProps): ReactNode {
  const { t } = useTranslation();
  const draft = useTextDraft(`${status}:${action.id}`);
  const comment = useTextValidation(
    draft.text,
    MAX_TEXT_LENGTH,
    isCommentRequired(status, draft.photo !== null),
  );
  const transition = useTransitionAction(action);
  const isImportingPhoto = useIsImportingPhoto();

  function closeForm(): void {
    draft.clearDraft();
    onSaved();
  }

  function submitTransition(): void {
    if (comment.validateText()) {
      transition.mutate(
        { status, comment: draft.text.trim() || null, photo: draft.photo },
        { onSuccess: closeForm },
      );
    }
  }

  return (
    <>
      <TextField
        label={t(`actions.transitions.${status}.label`)}
        value={draft.text}
        onChangeText={text => draft.updateDraft({ text })}
        error={comment.error}
        multiline
        autoFocus
      />
      {draft.photo ? (
        <DraftPhoto draft={draft} />
      ) : (
        <PhotoButtons
          photoCount={0}
          maxCount={1}
          onAdd={([photo = null]) => draft.updateDraft({ photo })}
        />
      )}
      <Button
        label={t(`actions.transitions.${status}.submit`)}
        isDisabled={isImportingPhoto}
        isLoading={transition.isPending}
        onPress={submitTransition}
      />
    </>
  );
}
