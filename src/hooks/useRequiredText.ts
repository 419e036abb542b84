import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface RequiredText {
  error: string | null;
  /** Returns whether the text is valid. Blank text shows its error only after this is called. */
  validateText: () => boolean;
}

export function useRequiredText(text: string, maxLength: number): RequiredText {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lengthError = text.length > maxLength ? t('common.tooLong', { max: maxLength }) : null;
  const requiredError = text.trim() === '' ? t('common.required') : null;
  return {
    error: lengthError ?? (isSubmitted ? requiredError : null),
    validateText: () => {
      setIsSubmitted(true);
      return !lengthError && !requiredError;
    },
  };
}
