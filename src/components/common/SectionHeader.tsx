import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import { AppText } from './AppText';

export function SectionHeader({ title, count }: { title: string; count?: number }): ReactNode {
  return (
    <AppText role="heading" variant="overline" color="mutedText" style={styles.header}>
      {count === undefined ? title : `${title} · ${count}`}
    </AppText>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: Spacing.xs } });
