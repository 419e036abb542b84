import { formatReference } from '@rondel/domain';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DayHeader } from '@/components/common/DayHeader';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { HistoryEntryRow } from '@/components/history/HistoryEntryRow';
import { useHistory } from '@/hooks/useHistory';
import type { ScreenProps } from '@/navigation/types';
import { joinLabelParts } from '@/utils/labels';

export function HistoryScreen({ route }: ScreenProps<'History'>): ReactNode {
  const { t } = useTranslation();
  const { entityType, entityId } = route.params;
  const query = useHistory(entityType, entityId);
  const subtitleParts = [
    query.data?.title,
    entityType === 'submission' && formatReference(entityId),
  ];
  return (
    <Screen
      header={<ScreenHeader title={t('history.title')} subtitle={joinLabelParts(subtitleParts)} />}
    >
      <QueryView query={query}>
        {({ entries, equipment }) => (
          <RecordList
            data={entries}
            keyExtractor={entry => entry.event.id}
            getItemType={entry => entry.event.kind}
            ItemSeparatorComponent={null}
            renderItem={({ item, index }) => (
              <>
                <DayHeader instant={item.event.at} previousInstant={entries[index - 1]?.event.at} />
                <HistoryEntryRow
                  entry={item}
                  equipment={equipment}
                  isLast={index === entries.length - 1}
                />
              </>
            )}
            ListEmptyComponent={
              <EmptyState
                icon={History}
                title={t('history.emptyTitle')}
                message={t('history.emptyMessage')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
