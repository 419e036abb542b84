import {
  type EditStamp,
  type FieldType,
  findIncompleteReason,
  validateAnswer,
} from '@rondel/domain';
import { type ComponentType, memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Spacing } from '@/constants/layout';
import { createStyles } from '@/theme/createStyles';
import { AppText } from '../../common/AppText';
import { Card } from '../../common/Card';
import { useFormContext } from '../FormContext';
import { ActionNotices } from './ActionNotices';
import type { AnswerInputProps, AnswerProps } from './AnswerProps';
import { ChoiceInput } from './ChoiceInput';
import { DateInput } from './DateInput';
import { FieldFootnotes } from './FieldFootnotes';
import { FieldHeading } from './FieldHeading';
import { NestedInput } from './NestedInput';
import { NumberInput } from './NumberInput';
import { PhotoInput } from './PhotoInput';
import { ReadOnlyAnswer } from './ReadOnlyAnswer';
import { SignatureInput } from './SignatureInput';
import { TernaryInput } from './TernaryInput';
import { TextAnswerInput } from './TextAnswerInput';
import { useFieldErrorText } from './useFieldErrorText';

const INPUTS: Record<FieldType, ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  number: NumberInput,
  ternary: TernaryInput,
  choice: ChoiceInput,
  date: DateInput,
  photo: PhotoInput,
  nested: NestedInput,
  signature: SignatureInput,
};

interface FieldCardProps extends AnswerProps {
  stamp: EditStamp | undefined;
  /** The last write of `value` failed. */
  isUnsaved: boolean;
  isHighlighted: boolean;
  /** A missing answer is an error only once the user has tried to submit. */
  isSubmitAttempted: boolean;
}

function useFieldError({
  field,
  value,
  isUnsaved,
  isSubmitAttempted,
}: FieldCardProps): string | null {
  const { t } = useTranslation();
  const { template, children } = useFormContext();
  const getErrorText = useFieldErrorText();
  if (isUnsaved) {
    return t('common.saveFailed');
  }
  const reason = isSubmitAttempted
    ? findIncompleteReason(field, { template, children, answers: { [field.id]: value ?? '' } })
    : validateAnswer(field, value);
  return reason && getErrorText(field, reason);
}

export const FieldCard = memo(function FieldCard(props: FieldCardProps): ReactNode {
  const styles = useStyles();
  const { field, value, stamp, isHighlighted } = props;
  const { canEdit } = useFormContext();
  const error = useFieldError(props);
  const Input = canEdit ? INPUTS[field.type] : ReadOnlyAnswer;

  return (
    <Card
      testID="field-card"
      style={[canEdit && styles.editable, isHighlighted && styles.highlighted]}
    >
      <FieldHeading field={field} value={value} />
      {canEdit && field.helpText ? (
        <AppText variant="detail" color="secondaryText" style={styles.helpText}>
          {field.helpText}
        </AppText>
      ) : null}
      {/* The list recycles cards, so the key keeps one field's input state from reaching another. */}
      <Input key={field.id} field={field} value={value} error={error} />
      <FieldFootnotes field={field} value={value} stamp={stamp} />
      {canEdit && <ActionNotices field={field} value={value} />}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  editable: { gap: Spacing.md },
  highlighted: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  helpText: { marginTop: -Spacing.sm },
}));
