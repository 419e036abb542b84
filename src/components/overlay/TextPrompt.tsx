import { MAX_TEXT_LENGTH } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { useRequiredText } from '@/hooks/useRequiredText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TextField } from '../common/TextField';

export interface TextPromptProps {
  message?: string;
  label: string;
  submitLabel: string;
  /** The prompt stays open, with its text, when this rejects. */
  saveText: (text: string) => Promise<unknown>;
  onSaved: () => void;
}

/** Asks for a required text, such as a reason. */
export function TextPrompt({
  message,
  label,
  submitLabel,
  saveText,
  onSaved,
}: TextPromptProps): ReactNode {
  const [text, setText] = useState('');
  const { error, validateText } = useRequiredText(text, MAX_TEXT_LENGTH);
  const save = useLocalMutation(saveText);

  function submitText(): void {
    if (validateText()) {
      save.mutate(text.trim(), { onSuccess: onSaved });
    }
  }

  return (
    <>
      {message ? <AppText color="secondaryText">{message}</AppText> : null}
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        error={error}
        multiline
        autoFocus
      />
      <Button label={submitLabel} isLoading={save.isPending} onPress={submitText} />
    </>
  );
}
