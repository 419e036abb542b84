import type { CalendarDate } from '@rondel/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CalendarGrid, type CalendarView } from '@/components/calendar/CalendarGrid';
import { DayAgenda } from '@/components/calendar/DayAgenda';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { formatCalendarDate } from '@/utils/calendarWeeks';

const VIEWS: CalendarView[] = ['month', 'day'];

export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const { createMoment } = useFormatters();
  const today = formatCalendarDate(useNow());
  const [view, setView] = useState<CalendarView>('month');
  // Null follows today, so the calendar moves on at midnight during a night shift.
  const [chosenDate, setChosenDate] = useState<CalendarDate | null>(null);
  const date = chosenDate ?? today;
  const day = createMoment(date);
  const monthName = day.format('MMMM');

  const moveSelection = (stepCount: number): void =>
    setChosenDate(formatCalendarDate(day.clone().add(stepCount, view)));

  return (
    <Screen
      header={
        <ScreenHeader
          variant="tab"
          title={monthName.charAt(0).toUpperCase() + monthName.slice(1)}
          subtitle={day.isSame(today, 'year') ? undefined : day.format('YYYY')}
          actions={
            <>
              <IconButton
                icon={ChevronLeft}
                accessibilityLabel={t(`calendar.previous.${view}`)}
                onPress={() => moveSelection(-1)}
              />
              <IconButton
                icon={ChevronRight}
                accessibilityLabel={t(`calendar.next.${view}`)}
                onPress={() => moveSelection(1)}
              />
            </>
          }
        >
          <Row gap="xs">
            <View style={styles.views}>
              <SegmentedTabs
                tabs={VIEWS.map(value => ({ value, label: t(`calendar.views.${value}`) }))}
                selectedValue={view}
                onSelect={setView}
              />
            </View>
            {date !== today && (
              <IconButton
                icon={CalendarClock}
                accessibilityLabel={t('calendar.goToToday')}
                onPress={() => setChosenDate(null)}
              />
            )}
          </Row>
        </ScreenHeader>
      }
    >
      <DayAgenda
        view={view}
        date={date}
        isToday={date === today}
        grid={
          <CalendarGrid view={view} selectedDate={date} today={today} onSelect={setChosenDate} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { flex: 1 } });
