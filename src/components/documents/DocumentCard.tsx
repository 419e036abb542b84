import ExternalLink from 'lucide-react-native/icons/external-link';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { DocumentEntry } from '@/database/queries/publications';
import { type OpenOutcome, useOpenDocument } from '@/hooks/useDocuments';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeProvider';
import { joinLabelParts } from '@/utils/labels';
import { IconTile } from '../common/IconTile';
import { RowCard } from '../common/RowCard';
import { useOverlays } from '../overlay/OverlayContext';
import { NewTag } from '../projects/NewTag';

const KILOBYTE_BYTES = 1000;
const MEGABYTE_BYTES = 1_000_000;

export function DocumentCard({ entry }: { entry: DocumentEntry }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatters();
  const { showToast } = useOverlays();
  const openDocument = useOpenDocument();
  const isImage = entry.contentType.startsWith('image/');
  const sizeLabel =
    entry.byteCount < MEGABYTE_BYTES
      ? t('documents.kilobytes', { size: Math.ceil(entry.byteCount / KILOBYTE_BYTES) })
      : t('documents.megabytes', { size: entry.byteCount / MEGABYTE_BYTES });

  const reportFailure = (outcome: OpenOutcome): void => {
    if (outcome !== 'opened') {
      showToast({ tone: 'danger', message: t(`documents.failures.${outcome}`) });
    }
  };
  const handlePress = (): void => {
    if (!openDocument.isPending) {
      openDocument.mutate(entry, { onSuccess: reportFailure });
    }
  };

  return (
    <RowCard
      leading={
        <IconTile icon={isImage ? FileImage : FileText} tone={isImage ? 'accent' : 'info'} />
      }
      title={entry.title}
      subtitle={joinLabelParts([
        t('documents.revision', { revision: entry.revision }),
        formatDate(entry.publishedAt),
        sizeLabel,
      ])}
      tag={entry.isNew && <NewTag />}
      trailing={
        openDocument.isPending ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.mutedText} />
        ) : (
          <ExternalLink size={18} color={colors.mutedText} />
        )
      }
      onPress={handlePress}
    />
  );
}
