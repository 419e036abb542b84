import { Button, Menu } from '@mantine/core';
import type { Locale } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import { Download, FileArchive, FileSpreadsheet, FileText } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '@console/api/downloadFile';
import { Caption } from '@console/components/Caption';
import { useFormatters } from '@console/hooks/useFormatters';

const FORMAT_ICONS = { xlsx: FileSpreadsheet, csv: FileText, zip: FileArchive };

type ExportFormat = keyof typeof FORMAT_ICONS;

interface ExportMenuProps<Format> {
  /** The start of the file's name. */
  name: string;
  formats: Format[];
  rowCount: number;
  fetchExport: (options: { format: Format; locale: Locale }) => Promise<{ data: Blob }>;
}

function FormatItem({
  format,
  onSelect,
}: {
  format: ExportFormat;
  onSelect: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const Icon = FORMAT_ICONS[format];
  return (
    <Menu.Item leftSection={<Icon size={18} />} onClick={onSelect}>
      {t(`exports.formats.${format}`)}
      <Caption>{t(`exports.hints.${format}`)}</Caption>
    </Menu.Item>
  );
}

/** Downloads every page of a list as a spreadsheet, in the console's language. */
export function ExportMenu<Format extends ExportFormat>({
  name,
  formats,
  rowCount,
  fetchExport,
}: ExportMenuProps<Format>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const download = useMutation({
    mutationFn: async (format: Format) => {
      const { data } = await fetchExport({ format, locale });
      downloadFile(data, `${name} ${new Date().toISOString().slice(0, 10)}.${format}`);
    },
    meta: { keepsQueries: true },
  });
  return (
    <Menu position="bottom-end" shadow="md">
      <Menu.Target>
        <Button
          leftSection={<Download size={16} />}
          loading={download.isPending}
          disabled={rowCount === 0}
        >
          {t('exports.export')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('exports.scope', { count: rowCount })}</Menu.Label>
        {formats.map(format => (
          <FormatItem key={format} format={format} onSelect={() => download.mutate(format)} />
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
