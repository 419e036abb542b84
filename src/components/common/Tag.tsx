import type { Tone } from '@rondel/domain';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Radius, Spacing } from '@/constants/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from './AppText';
import { Row } from './Row';

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = 'neutral', icon: Icon }: TagProps): ReactNode {
  const { text, tint } = useTheme().colors.tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tint }]}>
      {Icon && <Icon size={13} color={text} />}
      <AppText variant="tag" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: Spacing.sm,
    paddingVertical: Spacing.xs,
    borderRadius: Radius.tag,
  },
  label: { flexShrink: 1 },
});
