import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { InlineIcon } from './InlineIcon';
import { Row } from './Row';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { text, tint } = colors.tones[tone];
  // The neutral tint alone does not show on the screen's background.
  const borderColor = tone === 'neutral' ? colors.border : tint;
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tint, borderColor }]}>
      {icon && <InlineIcon icon={icon} textVariant="tag" size={13} color={text} />}
      <AppText variant="tag" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    alignItems: 'flex-start',
    paddingHorizontal: Spacing.sm - 1,
    paddingVertical: Spacing.xs - 1,
    borderWidth: 1,
    borderRadius: Radius.tag,
  },
  label: { flexShrink: 1 },
});
