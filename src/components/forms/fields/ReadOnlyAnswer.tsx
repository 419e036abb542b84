import { getCheckResult, listFieldItems } from '@rondel/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../common/Row';
import { Tag } from '../../common/Tag';
import { useFormContext } from '../FormContext';
import type { AnswerProps } from './AnswerProps';
import { AnswerValueView } from './AnswerValueView';
import { NestedItems } from './NestedItems';

const RESULT_APPEARANCES = {
  passed: { tone: 'success', icon: Check },
  failed: { tone: 'danger', icon: X },
} as const;

export function ReadOnlyAnswer({ field, value }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const { template, children } = useFormContext();
  const items = listFieldItems(children, field.id);
  if (items.length > 0) {
    return <NestedItems field={field} items={items} />;
  }
  const result = getCheckResult(template, field, value);
  if (result === null) {
    return <AnswerValueView field={field} value={value} />;
  }
  return (
    <Row canWrap>
      <View style={styles.value}>
        <AnswerValueView field={field} value={value} />
      </View>
      <Tag label={t(`forms.results.${result}`)} {...RESULT_APPEARANCES[result]} />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { flexGrow: 1, flexShrink: 1 } });
