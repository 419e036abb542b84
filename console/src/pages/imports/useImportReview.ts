import {
  type ImportedTemplate,
  type ImportResult,
  importTemplates,
  type ImportTemplatesData,
} from '@rondel/api-client';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { askConfirmation } from '@console/components/askConfirmation';
import { useFormatters } from '@console/hooks/useFormatters';

export type ImportOptions = NonNullable<ImportTemplatesData['query']>;

interface ImportReviewState {
  query: UseQueryResult<ImportResult>;
  options: ImportOptions;
  /** Reads the file again, after asking if that discards edits. */
  changeOptions: (changes: ImportOptions) => void;
  /** The importer's templates with the administrator's edits. */
  templates: ImportedTemplate[];
  setTemplates: (templates: ImportedTemplate[]) => void;
  /** Undefined when there is nothing to undo. */
  undoEdit?: () => void;
}

export function useImportReview(file: File): ImportReviewState {
  const { t } = useTranslation();
  const reviewId = useId();
  const { locale } = useFormatters();
  const [options, setOptions] = useState<ImportOptions>({ locale });
  const [edits, setEdits] = useState<ImportedTemplate[][]>([]);
  const query = useQuery({
    queryKey: ['import', reviewId, options],
    queryFn: async ({ signal }) =>
      (await importTemplates({ body: { file }, query: options, signal })).data,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    gcTime: 0,
  });

  function changeOptions(changes: ImportOptions): void {
    const applyChanges = (): void => {
      setEdits([]);
      setOptions({ ...options, ...changes });
    };
    if (edits.length === 0) {
      applyChanges();
    } else {
      askConfirmation({ ...t('imports.reread', { returnObjects: true }), onConfirm: applyChanges });
    }
  }

  return {
    query,
    options,
    changeOptions,
    templates: edits.at(-1) ?? query.data?.templates ?? [],
    setTemplates: templates => setEdits([...edits, templates]),
    undoEdit: edits.length > 0 ? () => setEdits(edits.slice(0, -1)) : undefined,
  };
}
