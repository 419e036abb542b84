import type { Equipment, Project, Submission } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '@console/components/Panel';
import { PropertyList } from '@console/components/PropertyList';
import { RowLink } from '@console/components/RowLink';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import { joinParts } from '@console/utils/joinParts';
import { buildFormsPath } from './listPaths';

interface DetailsPanelProps {
  record: Pick<Submission, 'equipmentId' | 'assigneeId' | 'createdAt' | 'dueAt'>;
  project: Project;
  equipment: Equipment[];
  /** The properties that only this kind of record has. */
  extraProperties: [label: string, value: ReactNode][];
}

export function DetailsPanel({
  record,
  project,
  equipment,
  extraProperties,
}: DetailsPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getName } = useOptions();
  const item = equipment.find(({ id }) => id === record.equipmentId);
  const projectLink = <RowLink to={`/projects/${project.id}`}>{project.name}</RowLink>;
  const equipmentLink = item && (
    <RowLink to={buildFormsPath({ equipmentId: item.id })}>
      {joinParts(item.tag, item.name)}
    </RowLink>
  );
  return (
    <Panel title={t('records.details')}>
      <PropertyList
        properties={[
          [t('records.project'), projectLink],
          [t('records.equipment'), equipmentLink],
          [
            t('records.assignee'),
            record.assigneeId ? getName(record.assigneeId) : t('common.unassigned'),
          ],
          [t('records.created'), formatDateTime(record.createdAt, project.timeZone)],
          [t('records.due'), record.dueAt && formatDateTime(record.dueAt, project.timeZone)],
          ...extraProperties,
          [t('records.timeZone'), project.timeZone],
        ]}
      />
    </Panel>
  );
}
