import { Button } from '@mantine/core';
import { downloadSampleWorkbook, type Template } from '@rondel/api-client';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { showSuccessToast } from '@console/api/apiErrors';
import { downloadFile } from '@console/api/downloadFile';
import { Page } from '@console/components/Page';
import { useFormatters } from '@console/hooks/useFormatters';
import { ImportReview } from './ImportReview';
import { SourcePicker } from './SourcePicker';

function SampleButton(): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const download = useMutation({
    mutationFn: () => downloadSampleWorkbook({ query: { locale } }),
    onSuccess: ({ data }) => downloadFile(data, t('imports.sampleFileName')),
    meta: { keepsQueries: true },
  });
  return (
    <Button
      variant="default"
      leftSection={<Download size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {t('imports.downloadSample')}
    </Button>
  );
}

/** Several files are reviewed one after the other. */
export function ImportPage(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [pastedText, setPastedText] = useState('');
  const [{ files, index }, setQueue] = useState<{ files: File[]; index: number }>({
    files: [],
    index: 0,
  });
  const file = files[index];

  async function showNextFile(): Promise<void> {
    if (files.length > 1 && index === files.length - 1) {
      await navigate('/templates');
    } else {
      setQueue({ files, index: index + 1 });
    }
  }

  async function finishFile(templates: Template[]): Promise<void> {
    const [firstTemplate, secondTemplate] = templates.filter(({ draft }) => !draft.isNestedOnly);
    showSuccessToast(t('imports.created', { count: templates.length }));
    if (files.length > 1) {
      await showNextFile();
    } else {
      await navigate(
        firstTemplate && !secondTemplate ? `/templates/${firstTemplate.id}` : '/templates',
      );
    }
  }

  if (file) {
    return (
      <ImportReview
        key={index}
        file={file}
        fileNumber={index + 1}
        fileCount={files.length}
        onSkip={showNextFile}
        onSaved={finishFile}
      />
    );
  }
  return (
    <Page
      title={t('imports.title')}
      parent={{ label: t('common.navigation.templates'), to: '/templates' }}
      description={t('imports.description')}
      actions={<SampleButton />}
    >
      <SourcePicker
        pastedText={pastedText}
        onTextChange={setPastedText}
        onPick={pickedFiles => setQueue({ files: pickedFiles, index: 0 })}
      />
    </Page>
  );
}
