import { TERNARY_VALUES } from '@rondel/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { InlineError } from '../../common/InlineError';
import { Row } from '../../common/Row';
import { AnswerOption } from './AnswerOption';
import type { AnswerInputProps } from './AnswerProps';

export function TernaryInput({ field, value, error }: AnswerInputProps): ReactNode {
  return (
    <>
      <Row role="radiogroup" aria-label={field.label}>
        {TERNARY_VALUES.map(option => (
          <AnswerOption
            key={option}
            field={field}
            value={value}
            option={option}
            style={styles.option}
          />
        ))}
      </Row>
      <InlineError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  // With large text the icon wraps above the word.
  option: { flex: 1, alignSelf: 'stretch', flexWrap: 'wrap', alignContent: 'center' },
});
