import { Button, Group, Text, Timeline } from '@mantine/core';
import { getTemplateVersion, type TemplateVersionSummary } from '@rondel/api-client';
import { listTemplateVersionsOptions } from '@rondel/api-client/queries';
import { pickTemplateContent, type TemplateContent } from '@rondel/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { History } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { showSuccessToast } from '@console/api/apiErrors';
import { Caption } from '@console/components/Caption';
import { EmptyState } from '@console/components/EmptyState';
import { QueryView } from '@console/components/QueryView';
import { Tag } from '@console/components/Tag';
import { useFormatters } from '@console/hooks/useFormatters';

function VersionDetails({
  summary,
  isLatest,
}: {
  summary: TemplateVersionSummary;
  isLatest: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const details = [
    formatDateTime(summary.publishedAt),
    summary.publishedByName,
    t('templates.fieldCount', { count: summary.fieldCount }),
  ];
  return (
    <>
      <Group gap={8}>
        <Text size="sm" fw={600}>
          {t('templates.versions.name', { version: summary.version })}
        </Text>
        {isLatest && <Tag tone="success">{t('templates.versions.current')}</Tag>}
      </Group>
      <Caption>{details.filter(Boolean).join(' · ')}</Caption>
      <Text
        size="sm"
        mt={4}
        c={summary.changeNote ? undefined : 'dimmed'}
        style={{ whiteSpace: 'pre-wrap' }}
      >
        {summary.changeNote || t('templates.versions.noNote')}
      </Text>
    </>
  );
}

interface VersionHistoryProps {
  templateId: string;
  /** Offers to copy a version into the draft. */
  onRestore?: (content: TemplateContent) => void;
}

export function VersionHistory({ templateId: id, onRestore }: VersionHistoryProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(listTemplateVersionsOptions({ path: { id } }));
  const restoration = useMutation({
    mutationFn: (version: number) => getTemplateVersion({ path: { id, version } }),
    onSuccess: ({ data }) => {
      onRestore?.(pickTemplateContent(data));
      showSuccessToast(t('templates.versions.restored', { version: data.version }));
    },
    meta: { keepsQueries: true },
  });
  if (query.data?.items.length === 0) {
    return (
      <EmptyState
        icon={History}
        title={t('templates.versions.emptyTitle')}
        message={t('templates.versions.emptyMessage')}
      />
    );
  }
  return (
    <QueryView query={query}>
      {({ items }) => (
        <Timeline active={0} bulletSize={14} lineWidth={2} mt="xs">
          {items.map((summary, index) => (
            <Timeline.Item key={summary.version}>
              <VersionDetails summary={summary} isLatest={index === 0} />
              {onRestore && (
                <Button
                  size="xs"
                  variant="default"
                  mt={8}
                  disabled={restoration.isPending}
                  onClick={() => restoration.mutate(summary.version)}
                >
                  {t('templates.versions.restore', { version: summary.version })}
                </Button>
              )}
            </Timeline.Item>
          ))}
        </Timeline>
      )}
    </QueryView>
  );
}
