import Factory from 'lucide-react-native/icons/factory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { ProjectOverview } from '@/database/queries/projects';
import { useFavouriteProjectIds } from '@/hooks/useProjects';
import { useSyncNow } from '@/hooks/useSync';
import { EmptyState } from '../common/EmptyState';
import { SectionHeader } from '../common/SectionHeader';
import { HomeTiles } from './HomeTiles';
import { ProjectCard } from './ProjectCard';

/** Not a `RecordList`: starring moves a card, and recycled views would keep their old focus order. */
export function ProjectList({ overviews }: { overviews: ProjectOverview[] }): ReactNode {
  const { t } = useTranslation();
  const sync = useSyncNow();
  const favouriteIds = useFavouriteProjectIds();
  const isFavourite = ({ project }: ProjectOverview): boolean => favouriteIds.includes(project.id);
  const sections = [
    { key: 'favourites', title: t('projects.favourites'), data: overviews.filter(isFavourite) },
    {
      key: 'others',
      title: t('projects.allProjects'),
      data: overviews.filter(overview => !isFavourite(overview)),
    },
  ];

  return (
    <SectionList
      sections={sections.filter(section => section.data.length > 0)}
      keyExtractor={overview => overview.project.id}
      renderSectionHeader={({ section }) => (
        <View style={styles.row}>
          <SectionHeader title={section.title} />
        </View>
      )}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <ProjectCard overview={item} isFavourite={isFavourite(item)} />
        </View>
      )}
      stickySectionHeadersEnabled={false}
      refreshing={sync.isPending}
      onRefresh={() => sync.mutate()}
      contentContainerStyle={styles.content}
      ListHeaderComponent={overviews.length > 0 ? HomeTiles : null}
      ListEmptyComponent={
        <EmptyState
          icon={Factory}
          title={t('projects.empty')}
          message={t('projects.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Spacing.lg, paddingVertical: Spacing.xs },
  row: { paddingBottom: Spacing.md },
});
