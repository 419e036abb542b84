import { MAX_TEXT_LENGTH } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalMutation } from '@/hooks/useLocalMutation';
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
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const save = useLocalMutation(saveText);
  const lengthError =
    text.length > MAX_TEXT_LENGTH ? t('common.tooLong', { max: MAX_TEXT_LENGTH }) : null;
  const requiredError = text.trim() === '' ? t('common.required') : null;

  function submitText(): void {
    setIsSubmitted(true);
    if (!lengthError && !requiredError) {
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
        error={lengthError ?? (isSubmitted ? requiredError : null)}
        multiline
        autoFocus
      />
      <Button label={submitLabel} isLoading={save.isPending} onPress={submitText} />
    </>
  );
}
