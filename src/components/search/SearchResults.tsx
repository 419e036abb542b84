import type { SubmissionSummary } from '@rondel/domain';
import type { FlashListRef } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchIcon from 'lucide-react-native/icons/search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { type Search, useSearch } from '@/hooks/useSearch';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { RecordList } from '../common/RecordList';
import { Row } from '../common/Row';
import { SectionHeader } from '../common/SectionHeader';
import { SubmissionCard } from '../submissions/SubmissionCard';
import { NoMatch } from './NoMatch';

function ResultsHeader({ search }: { search: Search }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {search.historyStatus === 'offline' && (
        <Banner tone="info" icon={CloudOff}>
          {t('search.offlineNotice')}
        </Banner>
      )}
      {search.historyStatus === 'failed' && (
        <Banner tone="warning" icon={TriangleAlert} onPress={search.retryHistory}>
          {t('search.unreachableNotice')}
        </Banner>
      )}
      {search.results.length > 0 && (
        <SectionHeader
          title={t(search.criteria.terms.length === 0 ? 'search.recent' : 'search.results')}
        />
      )}
    </View>
  );
}

function NoResults({ search }: { search: Search }): ReactNode {
  const { t } = useTranslation();
  if (search.criteria.terms.length === 0) {
    return (
      <EmptyState
        icon={SearchIcon}
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }
  return search.historyStatus !== 'searching' && <NoMatch />;
}

function HistoryProgress(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.mutedText} />
      <AppText variant="detail" color="mutedText">
        {t('search.searchingHistory')}
      </AppText>
    </Row>
  );
}

interface SearchResultsProps {
  text: string;
  projectId?: string;
}

export function SearchResults({ text, projectId }: SearchResultsProps): ReactNode {
  const search = useSearch(text, projectId);
  const listRef = useRef<FlashListRef<SubmissionSummary>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.criteria]);

  return (
    <QueryView query={search.localQuery}>
      {() => (
        <RecordList
          ref={listRef}
          data={search.results}
          keyExtractor={summary => summary.id}
          renderItem={({ item }) => (
            <SubmissionCard
              summary={item}
              criteria={search.criteria}
              showsProject={projectId === undefined}
            />
          )}
          onEndReached={search.showMore}

          ListHeaderComponent={<ResultsHeader search={search} />}
          ListEmptyComponent={<NoResults search={search} />}
          ListFooterComponent={search.historyStatus === 'searching' ? HistoryProgress : null}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  header: { gap: Spacing.md, paddingBottom: Spacing.md },
  progress: { justifyContent: 'center', padding: Spacing.lg },
});
