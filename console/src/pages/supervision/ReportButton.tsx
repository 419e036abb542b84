import { Button } from '@mantine/core';
import type { Locale } from '@rondel/domain';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { downloadFile } from '@console/api/downloadFile';
import { useFormatters } from '@console/hooks/useFormatters';

interface ReportButtonProps {
  /** The file's name, without its extension. */
  name: string;
  variant?: 'filled' | 'default';
  fetchReport: (locale: Locale) => Promise<{ data: Blob }>;
}

/** Downloads a report in the console's language. */
export function ReportButton({ name, variant, fetchReport }: ReportButtonProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const download = useMutation({
    mutationFn: async () => downloadFile((await fetchReport(locale)).data, `${name}.pdf`),
    meta: { keepsQueries: true },
  });
  return (
    <Button
      variant={variant}
      leftSection={<Download size={16} />}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {t('records.exportPdf')}
    </Button>
  );
}
