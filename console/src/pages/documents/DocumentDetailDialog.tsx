import { ActionIcon, Group, Stack, Text, Title } from '@mantine/core';
import { type DocumentRevision, downloadMedia, type ProjectDocument } from '@rondel/api-client';
import { getDocumentOptions } from '@rondel/api-client/queries';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Check, Download, EyeOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '@console/api/downloadFile';
import { Caption } from '@console/components/Caption';
import { Dialog } from '@console/components/Dialog';
import { QueryView } from '@console/components/QueryView';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';
import { useProjectContext } from '../projects/useProjectContext';

function RevisionRow({
  revision,
  mediaId,
  fileName,
  publisherName,
  publishedAt,
}: DocumentRevision): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { timeZone } = useProjectContext().project;
  const download = useMutation({
    mutationFn: () => downloadMedia({ path: { id: mediaId } }),
    onSuccess: ({ data }) => downloadFile(data, fileName),
    meta: { keepsQueries: true },
  });
  return (
    <Group gap="sm" wrap="nowrap">
      <Tag>{t('documents.revisionNumber', { revision })}</Tag>
      <Stack gap={0} flex={1} miw={0}>
        <Text size="sm" fw={500} truncate>
          {fileName}
        </Text>
        <Caption>
          {publisherName} · {formatDateTime(publishedAt, timeZone)}
        </Caption>
      </Stack>
      <ActionIcon
        aria-label={t('documents.download', { revision })}
        loading={download.isPending}
        onClick={() => download.mutate()}
      >
        <Download size={18} />
      </ActionIcon>
    </Group>
  );
}

export function DocumentDetailDialog({
  document,
  onClose,
}: {
  document: ProjectDocument;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { id: projectId, timeZone } = useProjectContext().project;
  const query = useQuery(getDocumentOptions({ path: { projectId, id: document.id } }));
  return (
    <Dialog title={document.title} size={540} onClose={onClose}>
      <QueryView query={query}>
        {({ members, revisions }) => (
          <Stack gap="sm">
            <Title order={3}>{t('documents.readers', { revision: revisions[0]?.revision })}</Title>
            {members.length === 0 && (
              <Text size="sm" c="dimmed">
                {t('projects.noMembers')}
              </Text>
            )}
            <Stack role="list" gap={8}>
              {members.map(({ id, displayName, openedAt }) => (
                <Group key={id} role="listitem" justify="space-between" wrap="nowrap">
                  <Text size="sm" truncate>
                    {displayName}
                  </Text>
                  {openedAt ? (
                    <Tag tone="success" icon={Check}>
                      {t('documents.openedAt', { time: formatDateTime(openedAt, timeZone) })}
                    </Tag>
                  ) : (
                    <Tag icon={EyeOff}>{t('documents.notOpened')}</Tag>
                  )}
                </Group>
              ))}
            </Stack>
            <Title order={3} mt="sm">
              {t('documents.revisions')}
            </Title>
            {revisions.map(revision => (
              <RevisionRow key={revision.revision} {...revision} />
            ))}
          </Stack>
        )}
      </QueryView>
    </Dialog>
  );
}
