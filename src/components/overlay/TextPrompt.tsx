import { MAX_TEXT_LENGTH } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useTextValidation } from '@/hooks/useTextValidation';
import { useTextDraft } from '@/hooks/useTextDraft';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export interface TextPromptProps {
  /** Text typed into a dismissed prompt returns in the next prompt with this key. */
  draftKey: string;
  message?: string;
  label: string;
  submitLabel: string;
  /** The prompt stays open, with its text, when this rejects. */
  saveText: (text: string) => Promise<unknown>;
  onSaved: () => void;
}

/** Asks for a required text, such as a reason. */
export function TextPrompt({
  draftKey,
  message,
  label,
  submitLabel,
  saveText,
  onSaved,
}: TextPromptProps): ReactNode {
  const { text, updateDraft, clearDraft } = useTextDraft(draftKey);
  const { error, validateText } = useTextValidation(text, MAX_TEXT_LENGTH);
  const save = useLocalMutation(saveText);

  function closePrompt(): void {
    clearDraft();
    onSaved();
  }

  function submitText(): void {
    if (validateText()) {
      save.mutate(text.trim(), { onSuccess: closePrompt });
    }
  }

  return (
    <>
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
      <TextField
        label={label}
        value={text}
        onChangeText={typedText => updateDraft({ text: typedText })}
        error={error}
        multiline
        autoFocus
      />
      <Button label={submitLabel} isLoading={save.isPending} onPress={submitText} />
    </>
  );
}
