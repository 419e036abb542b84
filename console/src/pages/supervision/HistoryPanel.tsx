import { Anchor, Button, Text, Timeline } from '@mantine/core';
import {
  type ChangeText,
  type Equipment,
  type HistorySource,
  listHistoryEntries,
} from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { Panel } from '@console/components/Panel';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import { joinParts } from '@console/utils/joinParts';
import classes from './Records.module.css';

const INITIAL_ENTRY_COUNT = 8;
const INITIAL_CHANGE_COUNT = 4;

function ChangeList({ changes }: { changes: ChangeText[] }): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_CHANGE_COUNT);
  return (
    <>
      {changes.slice(0, shownCount).map(({ label, oldText, newText }, index) => (
        <Text key={index} fz={13} mt={2} className={classes.multiline}>
          {label} ·{' '}
          {oldText !== null && (
            <>
              <del>{oldText}</del> →{' '}
            </>
          )}
          <Text span inherit fw={600}>
            {newText}
          </Text>
        </Text>
      ))}
      {changes.length > shownCount && (
        <Anchor
          component="button"
          fz={13}
          underline="always"
          onClick={() => setShownCount(Infinity)}
        >
          {t('records.showMoreChanges', { count: changes.length - shownCount })}
        </Anchor>
      )}
    </>
  );
}

interface HistoryPanelProps {
  /** The page's form or action, whose entries need no subject. */
  recordId: string;
  source: HistorySource;
  equipment: Equipment[];
  timeZone: string;
}

/** Lists events newest first. */
export function HistoryPanel({
  recordId,
  source,
  equipment,
  timeZone,
}: HistoryPanelProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDateTime } = useFormatters();
  const { getName } = useOptions();
  const [shownCount, setShownCount] = useState(INITIAL_ENTRY_COUNT);
  const entries = listHistoryEntries(source, locale, {
    getUserName: userId => getName(userId) ?? '',
    getEquipmentName: equipmentId => equipment.find(({ id }) => id === equipmentId)?.tag ?? '',
    formatDateTime: instant => formatDateTime(instant, timeZone),
  }).reverse();
  return (
    <Panel title={t('records.history')}>
      <Timeline
        bulletSize={12}
        lineWidth={2}
        mt={4}
        classNames={{ item: classes.timelineItem, itemBody: classes.timelineBody }}
      >
        {entries.slice(0, shownCount).map(({ event, title, subject, changes }) => (
          <Timeline.Item key={event.id}>
            <Text size="sm" fw={600}>
              {joinParts(title, event.entityId !== recordId && subject)}
            </Text>
            <Caption>{joinParts(event.actorName, formatDateTime(event.at, timeZone))}</Caption>
            <ChangeList changes={changes} />
            {event.note && (
              <Text component="q" display="block" fz={13} mt={2} className={classes.multiline}>
                {event.note}
              </Text>
            )}
            {event.isAfterAccessLoss && <Tag tone="warning">{t('records.afterAccessLoss')}</Tag>}
          </Timeline.Item>
        ))}
      </Timeline>
      {entries.length > shownCount && (
        <Button variant="default" size="xs" mr="auto" onClick={() => setShownCount(Infinity)}>
          {t('records.showOlderEvents', { count: entries.length - shownCount })}
        </Button>
      )}
    </Panel>
  );
}
