import { calculateProjectProgress } from '@rondel/domain';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import type { ProjectOverview } from '@/database/queries/projects';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetFavourite } from '@/hooks/useProjects';
import { useSyncSummary } from '@/hooks/useSync';
import { useStackNavigation } from '@/navigation/Stack';
import { useTheme } from '@/theme/ThemeProvider';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { IconLabel } from '../common/IconLabel';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { SyncTag } from '../common/SyncTag';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';

interface ProjectCardProps {
  overview: ProjectOverview;
  isFavourite: boolean;
}

export function ProjectCard({ overview, isFavourite }: ProjectCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercentage } = useFormatters();
  const navigation = useStackNavigation();
  const setFavourite = useSetFavourite();
  const { project, openActionCount, overdueActionCount, overdueFormCount } = overview;
  const isUnsynced = useSyncSummary().data?.unsyncedProjectIds.includes(project.id);
  const progress = calculateProjectProgress(project);

  return (
    <View>
      <Card
        testID="project-card"
        onPress={() => navigation.navigate('Project', { projectId: project.id })}
      >
        <View style={styles.titles}>
          <AppText variant="cardTitle">{project.name}</AppText>
          {project.site !== '' && <IconLabel icon={MapPin} label={project.site} />}
        </View>
        <ProgressBar
          percentage={progress}
          valueLabel={formatPercentage(progress)}
          accessibilityLabel={t('projects.progress')}
        />
        <Row canWrap style={styles.tags}>
          {openActionCount === 0 ? (
            <Tag tone="success" icon={Check} label={t('projects.noOpenActions')} />
          ) : (
            <Tag label={t('projects.openActionCount', { count: openActionCount })} />
          )}
          {overdueActionCount > 0 && (
            <Tag
              tone="danger"
              icon={TriangleAlert}
              label={t('projects.overdueCount', { count: overdueActionCount })}
            />
          )}
          {overdueFormCount > 0 && (
            <Tag
              tone="danger"
              icon={Clock}
              label={t('projects.overdueFormCount', { count: overdueFormCount })}
            />
          )}
          {isUnsynced && <SyncTag syncState="local" />}
        </Row>
      </Card>
      <Touchable
        aria-label={t(isFavourite ? 'projects.removeFavourite' : 'projects.addFavourite', {
          name: project.name,
        })}
        onPress={() => setFavourite.mutate({ projectId: project.id, isFavourite: !isFavourite })}
        style={styles.star}
      >
        <Star
          size={22}
          color={isFavourite ? colors.star : colors.mutedText}
          fill={isFavourite ? colors.star : 'none'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  titles: { gap: 2, paddingRight: Spacing.xxxl },
  tags: { gap: 6 },
  star: {
    position: 'absolute',
    top: Spacing.xs,
    right: Spacing.xs,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
