import { Anchor, Text } from '@mantine/core';
import { type Equipment, type Instant, NO_VALUE } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Caption } from '@console/components/Caption';
import { useFormatters } from '@console/hooks/useFormatters';
import classes from './Records.module.css';

interface DateCellProps {
  instant: Instant | null;
  timeZone: string;
  isOverdue?: boolean;
}

export function DateCell({ instant, timeZone, isOverdue }: DateCellProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormatters();
  if (!instant) {
    return <Caption>{NO_VALUE}</Caption>;
  }
  return (
    <>
      <time dateTime={instant} title={formatDateTime(instant, timeZone)} className={classes.noWrap}>
        {formatDate(instant, timeZone)}
      </time>
      {isOverdue && (
        <Text fz={13} fw={600} c="danger.8">
          {t('records.overdue')}
        </Text>
      )}
    </>
  );
}

/** Links to the current list, filtered by `equipment`. */
export function EquipmentCell({
  equipment,
}: {
  equipment: Pick<Equipment, 'id' | 'tag' | 'name'> | null;
}): ReactNode {
  return equipment ? (
    <>
      <Anchor component={Link} to={`?equipmentId=${equipment.id}`} size="sm">
        {equipment.tag}
      </Anchor>
      <Caption>{equipment.name}</Caption>
    </>
  ) : (
    <Caption>{NO_VALUE}</Caption>
  );
}
