import type { CalendarDate } from '@rondel/domain';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { CalendarItem } from '@/database/queries/calendar';
import { useDayItems } from '@/hooks/useCalendar';
import { useFormatters } from '@/hooks/useFormatters';
import { ActionCard } from '../actions/ActionCard';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { RecordList } from '../common/RecordList';
import { SectionHeader } from '../common/SectionHeader';
import { SubmissionCard } from '../submissions/SubmissionCard';
import { AgendaCard } from './AgendaCard';
import type { CalendarView } from './CalendarGrid';

interface DayAgendaProps {
  view: CalendarView;
  date: CalendarDate;
  isToday: boolean;
  /** Scrolls with the list, which leaves room for the items on a small phone. */
  grid: ReactNode;
}

/** What is due on `date`: compact cards under the month, and full cards by time in the day view. */
export function DayAgenda({ view, date, isToday, grid }: DayAgendaProps): ReactNode {
  const { t } = useTranslation();
  const { createMoment, formatTime } = useFormatters();
  const itemsQuery = useDayItems(date);
  const items = itemsQuery.data ?? [];
  const dayLabel = createMoment(date).format('dddd\u00A0D');

  const renderFullCard = (
    item: CalendarItem,
    previousItem: CalendarItem | undefined,
  ): ReactElement => {
    const time = formatTime(item.dueAt);
    return (
      <>
        {(!previousItem || formatTime(previousItem.dueAt) !== time) && (
          <AppText role="heading" weight="bold">
            {time}
          </AppText>
        )}
        {item.type === 'form' ? (
          <SubmissionCard summary={item.summary} showsProject />
        ) : (
          <ActionCard action={item.action} caption="project" />
        )}
      </>
    );
  };

  return (
    <RecordList
      key={view}
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {view === 'month' ? <AgendaCard item={item} /> : renderFullCard(item, items[index - 1])}
        </View>
      )}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          {grid}
          <View style={styles.heading}>
            <SectionHeader title={isToday ? `${t('common.today')} · ${dayLabel}` : dayLabel} />
          </View>
        </>
      }
      ListEmptyComponent={
        <QueryView query={itemsQuery}>
          {() => (
            <EmptyState
              icon={CalendarCheck}
              tone="success"
              title={t('calendar.emptyTitle')}
              message={t('calendar.emptyMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: Spacing.lg },
  heading: { paddingHorizontal: Spacing.lg, paddingVertical: Spacing.md },
  item: { gap: Spacing.sm, paddingHorizontal: Spacing.lg },
});
