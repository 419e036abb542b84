import { Avatar, Box, Group, Text } from '@mantine/core';
import type { Message } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@console/components/Caption';
import { Panel } from '@console/components/Panel';
import { useFormatters } from '@console/hooks/useFormatters';
import { useOptions } from '@console/hooks/useOptions';
import { joinParts } from '@console/utils/joinParts';
import { PhotoGallery } from './PhotoGallery';
import classes from './Records.module.css';

interface MessagesPanelProps {
  /** `subject` names the field or the nested form that a message is about. */
  messages: (Message & { subject?: string })[];
  timeZone: string;
}

export function MessagesPanel({ messages, timeZone }: MessagesPanelProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { getName } = useOptions();
  return (
    <Panel title={t('records.messages')}>
      {messages.length === 0 && <Caption>{t('records.noMessages')}</Caption>}
      {messages.map(({ id, authorId, createdAt, subject, text, photo }) => {
        const authorName = authorId ? getName(authorId) : t('common.automation');
        return (
          <Group key={id} gap="sm" align="flex-start" wrap="nowrap">
            <Avatar aria-hidden name={authorName} color="neutral" size={34} />
            <Box miw={0}>
              <Group gap="0 8px">
                <Text size="sm" fw={600}>
                  {authorName}
                </Text>
                <Caption>{joinParts(formatDateTime(createdAt, timeZone), subject)}</Caption>
              </Group>
              <Text size="sm" className={classes.multiline}>
                {text}
              </Text>
              {photo && <PhotoGallery photos={[photo]} alt={text} />}
            </Box>
          </Group>
        );
      })}
    </Panel>
  );
}
