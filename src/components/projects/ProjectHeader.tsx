import { calculateProjectProgress } from '@rondel/domain';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Search from 'lucide-react-native/icons/search';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProjectOverview } from '@/database/queries/projects';
import { useDocuments } from '@/hooks/useDocuments';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { useStackNavigation } from '@/navigation/Stack';
import { joinLabelParts } from '@/utils/labels';
import { FigureStrip } from '../common/FigureStrip';
import { IconButton } from '../common/IconButton';
import { IconTile } from '../common/IconTile';
import { ScreenHeader } from '../common/ScreenHeader';
import { usePrompts } from '../overlay/usePrompts';

function ResourcesButton({ projectId }: { projectId: string }): ReactNode {
  const { t } = useTranslation();
  const { selectOption } = usePrompts();
  const navigation = useStackNavigation();
  const newCount = useDocuments(projectId).data?.filter(entry => entry.isNew).length ?? 0;
  const title = t('projects.resources');
  const newCountLabel = t('documents.newCount', { count: newCount });

  const openResource = async (): Promise<void> => {
    const screen = await selectOption({
      title,
      options: [
        {
          value: 'Documents',
          label: t('documents.title'),
          description: newCount > 0 ? newCountLabel : t('documents.description'),
          leading: <IconTile icon={BookOpenText} tone="info" />,
        },
        {
          value: 'EquipmentList',
          label: t('equipment.title'),
          description: t('equipment.description'),
          leading: <IconTile icon={Wrench} tone="accent" />,
        },
      ],
    });
    if (screen) {
      navigation.navigate(screen, { projectId });
    }
  };

  return (
    <IconButton
      icon={FolderOpen}
      accessibilityLabel={newCount > 0 ? `${title}, ${newCountLabel}` : title}
      badgeCount={newCount}
      onPress={openResource}
    />
  );
}

interface ProjectHeaderProps {
  overview: ProjectOverview;
  children: ReactNode;
}

export function ProjectHeader({ overview, children }: ProjectHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { createMoment, formatPercentage } = useFormatters();
  const navigation = useStackNavigation();
  const now = useNow();
  const { project } = overview;
  const overdueCount = overview.overdueActionCount + overview.overdueFormCount;
  const endDate = project.endDate === null ? null : createMoment(project.endDate);
  const endLabel =
    endDate &&
    t('projects.until', {
      date: endDate.format(endDate.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY'),
    });

  return (
    <ScreenHeader
      title={project.name}
      subtitle={joinLabelParts([project.site, endLabel])}
      actions={
        <>
          <ResourcesButton projectId={project.id} />
          <IconButton
            icon={Search}
            accessibilityLabel={t('search.inProject')}
            onPress={() => navigation.navigate('ProjectSearch', { projectId: project.id })}
          />
        </>
      }
    >
      <FigureStrip
        figures={[
          {
            label: t('projects.forms'),
            value: formatPercentage(calculateProjectProgress(project)),
          },
          { label: t('projects.openActions'), value: overview.openActionCount },
          {
            label: t('projects.overdue'),
            value: overdueCount,
            tone: overdueCount > 0 ? 'danger' : undefined,
          },
        ]}
      />
      {children}
    </ScreenHeader>
  );
}
