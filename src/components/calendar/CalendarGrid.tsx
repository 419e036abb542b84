import type { CalendarDate } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { type DayMarker, useDayMarkers } from '@/hooks/useCalendar';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyles } from '@/theme/createStyles';
import { listMonthWeeks, listWeekDates } from '@/utils/calendarWeeks';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export type CalendarView = 'month' | 'day';

interface DayCellProps {
  date: CalendarDate;
  marker: DayMarker | undefined;
  isSelected: boolean;
  isToday: boolean;
  onSelect: (date: CalendarDate) => void;
}

function DayCell({ date, marker, isSelected, isToday, onSelect }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const day = useFormatters().createMoment(date);
  const labelParts = [
    day.format('dddd D MMMM'),
    isToday && t('common.today'),
    marker && t(`calendar.markers.${marker}`),
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}>
        <AppText
          weight={isToday || isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={MaxTextScale.compact}
        >
          {day.date()}
        </AppText>
        {marker && <View style={[styles.dot, styles[marker], isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
}

interface CalendarGridProps {
  /** The day view shows the selected day's week. */
  view: CalendarView;
  selectedDate: CalendarDate;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function CalendarGrid({
  view,
  selectedDate,
  today,
  onSelect,
}: CalendarGridProps): ReactNode {
  const styles = useStyles();
  const { createMoment } = useFormatters();
  const selectedDay = createMoment(selectedDate);
  const selectedWeek = listWeekDates(selectedDay);
  const weeks = view === 'month' ? listMonthWeeks(selectedDay) : [selectedWeek];
  const markers = useDayMarkers(weeks.flat());

  return (
    <View role="radiogroup" aria-label={selectedDay.format('MMMM YYYY')} style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {selectedWeek.map(date => (
          <AppText
            key={date}
            variant="detail"
            color="mutedText"
            align="center"
            maxFontSizeMultiplier={MaxTextScale.compact}
            style={styles.weekday}
          >
            {createMoment(date).format('dd').charAt(0).toUpperCase()}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date =>
            view === 'month' && !selectedDay.isSame(date, 'month') ? (
              <View key={date} style={styles.cell} />
            ) : (
              <DayCell
                key={date}
                date={date}
                marker={markers.get(date)}
                isSelected={date === selectedDate}
                isToday={date === today}
                onSelect={onSelect}
              />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: {
    padding: Spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingVertical: 2 },
  cell: { flex: 1, height: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.pill,
    backgroundColor: colors.surface,
  },
  today: { backgroundColor: colors.border },
  selected: { backgroundColor: colors.primary },
  dot: { position: 'absolute', bottom: 5, width: 5, height: 5, borderRadius: Radius.pill },
  due: { backgroundColor: colors.tones.info.text },
  // Wider as well as red, for users who cannot tell the colours apart.
  overdue: { width: 11, backgroundColor: colors.tones.danger.solid },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
