import type { AnswerValue } from '@rondel/domain';
import { useEffect, useState } from 'react';
import { useFormContext } from '../FormContext';

interface TypedText {
  /** Null unless the user has typed since the input got the focus. A sync never replaces it. */
  typedText: string | null;
  typeText: (text: string) => void;
  finishTyping: () => void;
}

/** Saves every keystroke, as the answer that `parseText` makes of the text. */
export function useTypedText(
  fieldId: string,
  parseText: (text: string) => AnswerValue | null,
): TypedText {
  const { editor } = useFormContext();
  const [typedText, setTypedText] = useState<string | null>(null);

  // An input that scrolls out of the list unmounts without a blur event.
  useEffect(() => () => editor.finishTyping(fieldId), [editor, fieldId]);

  return {
    typedText,
    typeText: text => {
      setTypedText(text);
      void editor.typeAnswer(fieldId, parseText(text));
    },
    finishTyping: () => {
      setTypedText(null);
      editor.finishTyping(fieldId);
    },
  };
}
