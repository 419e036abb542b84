import type { ActionRow } from '@rondel/api-client';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DividedList, ListRow } from '@console/components/DividedList';
import { RowLink } from '@console/components/RowLink';
import { ActionStatusTag, OverdueTag } from '@console/components/StatusTags';
import { useFormatters } from '@console/hooks/useFormatters';
import { joinParts } from '@console/utils/joinParts';

interface ActionListProps {
  actions: Pick<
    ActionRow,
    'id' | 'title' | 'status' | 'dueAt' | 'isOverdue' | 'assigneeName' | 'equipment'
  >[];
  timeZone: string;
}

export function ActionList({ actions, timeZone }: ActionListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <DividedList>
      {actions.map(({ id, title, status, dueAt, isOverdue, assigneeName, equipment }) => (
        <ListRow
          key={id}
          title={<RowLink to={`/actions/${id}`}>{title}</RowLink>}
          caption={joinParts(
            equipment?.tag,
            assigneeName ?? t('common.unassigned'),
            t('records.overview.dueOn', { date: formatDate(dueAt, timeZone) }),
          )}
        >
          {isOverdue && <OverdueTag />}
          <ActionStatusTag status={status} />
        </ListRow>
      ))}
    </DividedList>
  );
}
