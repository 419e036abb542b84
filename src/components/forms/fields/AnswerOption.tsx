import { getCheckResult } from '@rondel/domain';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, type StyleProp, type ViewStyle } from 'react-native';
import { ANSWER_CONTROL_HEIGHT, Radius, Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { useFormContext } from '../FormContext';
import type { AnswerProps } from './AnswerProps';

interface AnswerOptionProps extends AnswerProps {
  option: string;
  style?: StyleProp<ViewStyle>;
}

/** One button of a three-way or choice field. A second tap changes nothing, since gloves tap twice. */
export function AnswerOption({ field, value, option, style }: AnswerOptionProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatAnswer } = useFormatters();
  const { template, editor } = useFormContext();
  const isSelected = value === option;
  const result = getCheckResult(template, field, option);
  const selectedColor = result === null ? 'onPrimary' : 'onSolid';
  const Icon = result === 'failed' ? X : Check;

  function selectOption(): void {
    Keyboard.dismiss();
    void editor.setAnswer(field.id, option);
  }

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={selectOption}
      style={[styles.option, isSelected && [styles.selected, result && styles[result]], style]}
    >
      {isSelected && <Icon size={18} color={colors[selectedColor]} />}
      <AppText
        variant="cardTitle"
        color={isSelected ? selectedColor : 'secondaryText'}
        style={styles.label}
      >
        {formatAnswer(field, option)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  option: {
    minHeight: ANSWER_CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: Spacing.xs,
    borderWidth: 1,
    borderColor: colors.strongBorder,
    borderRadius: Radius.input,
    backgroundColor: colors.inputFill,
  },
  selected: { borderColor: 'transparent', backgroundColor: colors.primary },
  passed: { backgroundColor: colors.tones.success.solid },
  failed: { backgroundColor: colors.tones.danger.solid },
  label: { flexShrink: 1 },
}));
