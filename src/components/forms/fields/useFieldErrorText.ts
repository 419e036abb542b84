import {
  type Field,
  type IncompleteReason,
  MAX_PHOTOS_PER_FIELD,
  MAX_TEXT_LENGTH,
} from '@rondel/domain';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/hooks/useFormatters';

export function useFieldErrorText(): (field: Field, reason: IncompleteReason) => string {
  const { t } = useTranslation();
  const { formatAnswer } = useFormatters();
  return (field, reason) => {
    switch (reason) {
      case 'required':
        return field.type === 'photo' || field.type === 'nested' || field.type === 'signature'
          ? t(`fields.errors.missing.${field.type}`)
          : t('fields.errors.required');
      case 'below_min':
        return t('fields.errors.below_min', { min: formatAnswer(field, field.min) });
      case 'above_max':
        return t('fields.errors.above_max', { max: formatAnswer(field, field.max) });
      case 'too_long':
        return t('common.tooLong', { max: MAX_TEXT_LENGTH });
      case 'too_many_photos':
        return t('fields.errors.too_many_photos', { max: MAX_PHOTOS_PER_FIELD });
      case 'nested_unsigned':
        if (field.isRepeating) {
          return t('fields.errors.itemsUnsigned');
        }
        return t(
          field.required ? 'fields.errors.nestedUnsigned' : 'fields.errors.optionalNestedUnsigned',
        );
      default:
        return t(`fields.errors.${reason}`);
    }
  };
}
