import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { createStyles } from '@/theme/createStyles';
import { splitMatches } from '@/utils/splitMatches';

interface HighlightedTextProps {
  text: string;
  /** From `splitSearchTerms`. */
  terms?: string[];
}

/** Goes inside an `AppText`, whose style it inherits. */
export function HighlightedText({ text, terms = [] }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  if (terms.length === 0) {
    return text;
  }
  return splitMatches(text, terms).map((segment, index) => (
    <Text key={index} style={segment.isMatch && styles.match}>
      {segment.text}
    </Text>
  ));
}

const useStyles = createStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.tones.warning.tint },
}));
