import Factory from 'lucide-react-native/icons/factory';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Spacing } from '@/constants/layout';
import type { ProjectOverview } from '@/database/queries/projects';
import { useFavouriteProjectIds } from '@/hooks/useProjects';
import { EmptyState } from '../common/EmptyState';
import { RecordList } from '../common/RecordList';
import { SectionHeader } from '../common/SectionHeader';
import { HomeTiles } from './HomeTiles';
import { ProjectCard } from './ProjectCard';

type ProjectRow =
  | { type: 'header'; id: 'favourites' | 'allProjects' }
  | { type: 'project'; id: string; overview: ProjectOverview; isFavourite: boolean };

export function ProjectList({ overviews }: { overviews: ProjectOverview[] }): ReactNode {
  const { t } = useTranslation();
  const favouriteIds = useFavouriteProjectIds();

  const buildSection = (isFavourite: boolean): ProjectRow[] => {
    const rows = overviews
      .filter(({ project }) => favouriteIds.includes(project.id) === isFavourite)
      .map((overview): ProjectRow => ({
        type: 'project',
        id: overview.project.id,
        overview,
        isFavourite,
      }));
    return rows.length === 0
      ? []
      : [{ type: 'header', id: isFavourite ? 'favourites' : 'allProjects' }, ...rows];
  };

  return (
    <RecordList
      data={[...buildSection(true), ...buildSection(false)]}
      keyExtractor={row => row.id}
      getItemType={row => row.type}
      renderItem={({ item: row }) =>
        row.type === 'header' ? (
          <SectionHeader title={t(`projects.${row.id}`)} />
        ) : (
          <ProjectCard overview={row.overview} isFavourite={row.isFavourite} />
        )
      }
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

const styles = StyleSheet.create({ content: { padding: Spacing.lg, paddingTop: Spacing.xs } });
