import type { Instant } from '@rondel/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { SectionHeader } from './SectionHeader';

interface DayHeaderProps {
  instant: Instant;
  /** The time of the list's previous item. */
  previousInstant: Instant | undefined;
}

/** Draws the day above the first item of each day in a list sorted by time. */
export function DayHeader({ instant, previousInstant }: DayHeaderProps): ReactNode {
  const { createMoment, formatDay } = useFormatters();
  const now = useNow();
  if (previousInstant && createMoment(instant).isSame(previousInstant, 'day')) {
    return null;
  }
  return (
    <View style={styles.header}>
      <SectionHeader title={formatDay(instant, now)} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: Spacing.md } });
