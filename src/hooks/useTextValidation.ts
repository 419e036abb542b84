import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface TextValidation {
  error: string | null;
  /** Returns whether the text is valid. Blank text shows its error only after this is called. */
  validateText: () => boolean;
}

export function useTextValidation(
  text: string,
  maxLength: number,
  isRequired = true,
): TextValidation {
  const { t } = useTranslation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const lengthError = text.length > maxLength ? t('common.tooLong', { max: maxLength }) : null;
  const requiredError = isRequired && text.trim() === '' ? t('common.required') : null;
  return {
    error: lengthError ?? (isSubmitted ? requiredError : null),
    validateText: () => {
      setIsSubmitted(true);
      return !lengthError && !requiredError;
    },
  };
}
