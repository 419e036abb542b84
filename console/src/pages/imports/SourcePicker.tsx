import { Button, SimpleGrid, Text, Textarea } from '@mantine/core';
import { Dropzone, type FileRejection } from '@mantine/dropzone';
import { notifications } from '@mantine/notifications';
import { MAX_IMPORT_MEGABYTES } from '@rondel/domain';
import { FileUp } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@console/components/EmptyState';
import { Panel } from '@console/components/Panel';
import { IMPORT_LIMITS } from './describeImportError';

const FORMATS = ['spreadsheet', 'word', 'xlsform'] as const;

interface SourcePickerProps {
  pastedText: string;
  onTextChange: (text: string) => void;
  onPick: (files: File[]) => void;
}

export function SourcePicker({ pastedText, onTextChange, onPick }: SourcePickerProps): ReactNode {
  const { t } = useTranslation();

  function reportOversizedFiles(rejections: FileRejection[]): void {
    for (const { file } of rejections) {
      notifications.show({
        color: 'danger',
        title: file.name,
        message: t('imports.errors.too_big', IMPORT_LIMITS),
        autoClose: false,
      });
    }
  }

  return (
    <>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <Panel title={t('imports.upload.title')}>
          <Dropzone
            flex={1}
            display="grid"
            bg="var(--rondel-input-fill)"
            style={{ placeItems: 'center' }}
            maxSize={MAX_IMPORT_MEGABYTES * 1024 * 1024}
            inputProps={{ 'aria-label': t('imports.upload.choose') }}
            onDrop={onPick}
            onReject={reportOversizedFiles}
          >
            <EmptyState
              icon={FileUp}
              title={t('imports.upload.prompt')}
              message={t('imports.upload.formats', IMPORT_LIMITS)}
            >
              <Button component="span">{t('imports.upload.choose')}</Button>
            </EmptyState>
          </Dropzone>
        </Panel>
        <Panel title={t('imports.paste.title')}>
          <Textarea
            aria-label={t('imports.paste.label')}
            placeholder={t('imports.paste.placeholder')}
            rows={11}
            value={pastedText}
            onChange={({ target }) => onTextChange(target.value)}
          />
          <Button
            ml="auto"
            disabled={pastedText.trim() === ''}
            onClick={() => onPick([new File([pastedText], t('imports.paste.fileName'))])}
          >
            {t('imports.paste.submit')}
          </Button>
        </Panel>
      </SimpleGrid>
      <Panel title={t('imports.formats.title')}>
        <SimpleGrid cols={{ base: 1, md: 3 }} spacing="xl">
          {FORMATS.map(format => (
            <div key={format}>
              <Text size="sm" fw={600}>
                {t(`imports.formats.${format}.title`)}
              </Text>
              <Text size="sm" c="dimmed">
                {t(`imports.formats.${format}.description`)}
              </Text>
            </div>
          ))}
        </SimpleGrid>
      </Panel>
    </>
  );
}
