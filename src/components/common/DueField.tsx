import type { Instant } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { DateTimeField } from './DateTimeField';
import { InlineError } from './InlineError';
import { Pill } from './Pill';
import { Row } from './Row';

const SHORTCUT_DAY_COUNTS = [1, 3, 7];

interface DueFieldProps {
  dueAt: Instant | null;
  error?: string | null;
  onChange: (dueAt: Instant) => void;
}

/** A due date and time, with shortcuts that keep the time of day. */
export function DueField({ dueAt, error, onChange }: DueFieldProps): ReactNode {
  const { t } = useTranslation();
  const { createMoment, getDayOffset } = useFormatters();
  const now = useNow();
  const currentDayCount = getDayOffset(dueAt ?? now, now);
  const pickerProps = {
    value: dueAt === null ? null : new Date(dueAt),
    onChange: (value: Date) => onChange(value.toISOString()),
  };

  function selectDayCount(dayCount: number): void {
    onChange(
      createMoment(dueAt ?? now)
        .add(dayCount - currentDayCount, 'days')
        .startOf('minute')
        .toISOString(),
    );
  }

  return (
    <View style={styles.field}>
      <Row canWrap>
        <DateTimeField
          {...pickerProps}
          label={t('actions.dueDate')}
          mode="date"
          style={styles.date}
        />
        <DateTimeField
          {...pickerProps}
          label={t('actions.dueTime')}
          mode="time"
          style={styles.time}
        />
      </Row>
      <InlineError message={error} />
      <Row canWrap style={styles.shortcuts}>
        {SHORTCUT_DAY_COUNTS.map(dayCount => (
          <Pill
            key={dayCount}
            role="radio"
            label={dayCount === 1 ? t('common.tomorrow') : t('actions.inDays', { dayCount })}
            isSelected={dayCount === currentDayCount}
            onPress={() => selectDayCount(dayCount)}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: Spacing.xs },
  date: { flexGrow: 3 },
  time: { flexGrow: 1 },
  shortcuts: { rowGap: 0 },
});
