import { Button, Grid, Stack } from '@mantine/core';
import type { Template } from '@rondel/api-client';
import { saveImportedTemplatesMutation } from '@rondel/api-client/queries';
import { useMutation } from '@tanstack/react-query';
import { FileX, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getProblem } from '@console/api/apiErrors';
import { EmptyState } from '@console/components/EmptyState';
import { Page } from '@console/components/Page';
import { Panel } from '@console/components/Panel';
import { QueryView } from '@console/components/QueryView';
import { Tag } from '@console/components/Tag';
import { UnsavedChangesGuard } from '@console/components/UnsavedChangesGuard';
import { ColumnMapping } from './ColumnMapping';
import { describeImportError } from './describeImportError';
import { FieldReview } from './FieldReview';
import { useImportReview } from './useImportReview';
import { WarningList } from './WarningList';

interface ImportReviewProps {
  file: File;
  fileNumber: number;
  fileCount: number;
  onSkip: () => void;
  onSaved: (templates: Template[]) => Promise<void>;
}

export function ImportReview({
  file,
  fileNumber,
  fileCount,
  onSkip,
  onSaved,
}: ImportReviewProps): ReactNode {
  const { t } = useTranslation();
  const { query, options, changeOptions, templates, setTemplates, undoEdit } =
    useImportReview(file);
  const creation = useMutation({
    ...saveImportedTemplatesMutation(),
    onSuccess: saved => onSaved(saved.templates),
  });
  const isRefused = getProblem(query.error)?.errors?.[0]?.field === 'file';
  const skipButton = (
    <Button variant="default" disabled={creation.isPending} onClick={onSkip}>
      {t(fileCount > 1 ? 'imports.skipFile' : 'imports.startAgain')}
    </Button>
  );

  return (
    <Page
      title={t('imports.reviewTitle')}
      parent={{ label: t('common.navigation.templates'), to: '/templates' }}
      status={
        fileCount > 1 && <Tag tone="info">{t('imports.fileNumber', { fileNumber, fileCount })}</Tag>
      }
      description={file.name}
      actions={
        !isRefused && (
          <>
            {undoEdit && (
              <Button variant="default" leftSection={<Undo2 size={16} />} onClick={undoEdit}>
                {t('builder.undo')}
              </Button>
            )}
            {skipButton}
            <Button
              disabled={templates.length === 0 || query.isFetching}
              loading={creation.isPending}
              onClick={() => creation.mutate({ body: { templates } })}
            >
              {t('imports.create', { count: templates.length || 1 })}
            </Button>
          </>
        )
      }
    >
      {isRefused ? (
        <Panel>
          <EmptyState
            icon={FileX}
            tone="danger"
            title={t('imports.refused')}
            message={describeImportError(query.error)}
          >
            {skipButton}
          </EmptyState>
        </Panel>
      ) : (
        <QueryView query={query}>
          {({ tables, warnings }) => (
            <Grid>
              <Grid.Col
                span={{ base: 12, md: 7, xl: 8 }}
                inert={query.isFetching}
                opacity={query.isFetching ? 0.5 : 1}
              >
                <FieldReview
                  key={query.dataUpdatedAt}
                  templates={templates}
                  onChange={setTemplates}
                />
              </Grid.Col>
              <Grid.Col span={{ base: 12, md: 5, xl: 4 }}>
                <Stack>
                  <WarningList
                    warnings={warnings}
                    options={options}
                    onOptionsChange={changeOptions}
                  />
                  {tables.length > 0 && (
                    <ColumnMapping
                      tables={tables}
                      mapping={options.mapping}
                      onChange={mapping => changeOptions({ mapping })}
                    />
                  )}
                </Stack>
              </Grid.Col>
            </Grid>
          )}
        </QueryView>
      )}
      <UnsavedChangesGuard hasChanges={() => undoEdit !== undefined && !creation.isPending} />
    </Page>
  );
}
