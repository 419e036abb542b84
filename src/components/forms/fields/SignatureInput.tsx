import { isSignatureAnswer, MAX_NAME_LENGTH, type SignatureAnswer } from '@rondel/domain';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocalMutation } from '@/hooks/useLocalMutation';
import { Button } from '../../common/Button';
import { InlineError } from '../../common/InlineError';
import { TextField } from '../../common/TextField';
import { useSignaturePad } from '../../drawing/useSignaturePad';
import { useOverlays } from '../../overlay/OverlayContext';
import { SignatureCapture } from '../../signing/SignatureCapture';
import { useFormContext } from '../FormContext';
import type { AnswerInputProps } from './AnswerProps';
import { AnswerValueView } from './AnswerValueView';

function SignatureSheet({ onSaved }: { onSaved: (answer: SignatureAnswer) => void }): ReactNode {
  const { t } = useTranslation();
  const pad = useSignaturePad();
  const saveImage = useLocalMutation(pad.saveImage);
  const [typedName, setTypedName] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = typedName.trim();

  function saveSignature(): void {
    setIsSubmitted(true);
    if (name !== '' && !pad.isEmpty) {
      saveImage.mutate(undefined, { onSuccess: mediaId => onSaved({ name, mediaId }) });
    }
  }

  return (
    <>
      <TextField
        label={t('fields.signature.name')}
        value={typedName}
        error={isSubmitted && name === '' ? t('common.required') : null}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setTypedName}
      />
      <SignatureCapture title={t('fields.signature.drawing')} pad={pad} />
      <InlineError
        message={isSubmitted && pad.isEmpty ? t('fields.signature.drawingRequired') : null}
      />
      <Button
        label={t('fields.signature.save')}
        isLoading={saveImage.isPending}
        onPress={saveSignature}
      />
    </>
  );
}

/** A third party's name and drawing. It does not lock the form. */
export function SignatureInput({ field, value, error }: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const { editor } = useFormContext();
  const { showOverlay } = useOverlays();
  const isSigned = isSignatureAnswer(value);

  async function collectSignature(): Promise<void> {
    const answer = await showOverlay<SignatureAnswer>({
      title: field.label,
      ignoresBackdrop: true,
      renderContent: close => <SignatureSheet onSaved={close} />,
    });
    if (answer) {
      await editor.setAnswer(field.id, answer);
    }
  }

  return (
    <>
      {isSigned && <AnswerValueView field={field} value={value} />}
      <Button
        label={t(isSigned ? 'fields.signature.replace' : 'fields.signature.collect')}
        variant="secondary"
        icon={Signature}
        onPress={collectSignature}
      />
      <InlineError message={error} />
    </>
  );
}
