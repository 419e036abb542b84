import { Alert, Button, Group } from '@mantine/core';
import { createTemplateMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import { CloudOff, TriangleAlert, Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblem, showSuccessToast } from '@console/api/apiErrors';
import { buildCopyName } from '@console/pages/templates/buildCopyName';
import { useBuilder } from '../BuilderContext';
import { describeTemplateError } from '../describeTemplateError';
import { type DraftSaver, isRetryable } from './DraftSaver';

function ConflictAlert({ saver }: { saver: DraftSaver }): ReactNode {
  const { t } = useTranslation();
  const { draft, editDraft } = useBuilder();
  const resolution = useMutation({
    mutationFn: (side: 'local' | 'server') => saver.resolveConflict(side),
    onSuccess: resolvedDraft => editDraft(() => resolvedDraft),
  });
  const copy = useMutation({
    ...createTemplateMutation(),
    onSuccess: template => {
      showSuccessToast(t('builder.conflict.copied', { name: template.draft.name }));
      resolution.mutate('server');
    },
  });
  const buttonProps = { size: 'xs', disabled: resolution.isPending || copy.isPending };
  return (
    <Alert color="warning" icon={<Users size={18} />} title={t('builder.conflict.title')}>
      {t('builder.conflict.message')}
      <Group gap={8} mt="sm">
        <Button
          {...buttonProps}
          onClick={() => copy.mutate({ body: { ...draft, name: buildCopyName(draft.name) } })}
        >
          {t('builder.conflict.saveCopy')}
        </Button>
        <Button {...buttonProps} variant="default" onClick={() => resolution.mutate('server')}>
          {t('builder.conflict.keepServer')}
        </Button>
        <Button {...buttonProps} variant="default" onClick={() => resolution.mutate('local')}>
          {t('builder.conflict.keepLocal')}
        </Button>
      </Group>
    </Alert>
  );
}

export function SaveAlert({ saver, error }: { saver: DraftSaver; error: unknown }): ReactNode {
  const { t } = useTranslation();
  if (getProblem(error)?.code === 'stale_revision') {
    return <ConflictAlert saver={saver} />;
  }
  return isRetryable(error) ? (
    <Alert color="warning" icon={<CloudOff size={18} />} title={t('builder.retrying.title')}>
      {t('builder.retrying.message')}
    </Alert>
  ) : (
    <Alert color="danger" icon={<TriangleAlert size={18} />} title={t('builder.saveRefused')}>
      {describeTemplateError(error)}
    </Alert>
  );
}
