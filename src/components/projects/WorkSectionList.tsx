import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { WorkItem, WorkSection } from '@/database/queries/workSections';
import type { WorkSections } from '@/hooks/useWorkSections';
import { ActionCard } from '../actions/ActionCard';
import { Button } from '../common/Button';
import { QueryView } from '../common/QueryView';
import { RecordList } from '../common/RecordList';
import { SectionHeader } from '../common/SectionHeader';
import { SubmissionCard } from '../submissions/SubmissionCard';

type WorkRow = WorkItem | { type: 'header' | 'showMore'; id: string; section: WorkSection };

interface WorkSectionListProps {
  work: WorkSections;
  emptyState: ReactElement;
  header?: ReactElement;
  showsProject?: boolean;
}

function hasMoreItems(section: WorkSection): boolean {
  return section.items.length < section.totalCount;
}

/** The last section grows by scrolling. Earlier ones get a button, so that they never bury the next. */
function buildRows(sections: WorkSection[]): WorkRow[] {
  return sections.flatMap(section => {
    const rows: WorkRow[] = [{ type: 'header', id: section.key, section }, ...section.items];
    if (hasMoreItems(section) && section !== sections.at(-1)) {
      rows.push({ type: 'showMore', id: `${section.key}:showMore`, section });
    }
    return rows;
  });
}

/** Forms and actions under counted headings. */
export function WorkSectionList({
  work,
  emptyState,
  header,
  showsProject,
}: WorkSectionListProps): ReactNode {
  const { t } = useTranslation();

  const renderRow = (row: WorkRow): ReactElement => {
    switch (row.type) {
      case 'header':
        return (
          <SectionHeader
            title={t(`projects.sections.${row.section.key}`)}
            count={row.section.totalCount}
          />
        );
      case 'form':
        return <SubmissionCard summary={row.summary} showsProject={showsProject} />;
      case 'action':
        return <ActionCard action={row.action} caption={showsProject ? 'project' : 'assignee'} />;
      case 'showMore':
        return (
          <Button
            variant="plain"
            label={t('projects.showMore')}
            onPress={() => work.showMore(row.section.key)}
          />
        );
    }
  };

  const extendLastSection = (): void => {
    const section = work.query.data?.at(-1);
    if (section && hasMoreItems(section)) {
      work.showMore(section.key);
    }
  };

  return (
    <QueryView query={work.query}>
      {sections => (
        <RecordList
          data={buildRows(sections)}
          keyExtractor={row => row.id}
          getItemType={row => row.type}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={extendLastSection}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={emptyState}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: Spacing.md } });
