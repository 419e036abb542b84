import type { Field, OptionalAnswer } from '@rondel/domain';

export interface AnswerProps {
  field: Field;
  value: OptionalAnswer;
}

export interface AnswerInputProps extends AnswerProps {
  error: string | null;
}
