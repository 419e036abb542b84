import { getTemplateOptions, listNestableTemplatesOptions } from '@rondel/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { QueryView } from '@console/components/QueryView';
import { Builder } from './Builder';

export function BuilderPage(): ReactNode {
  const { templateId = '' } = useParams();
  // The builder owns the draft once it is open, and must never start from a cached revision.
  const templateQuery = useQuery({
    ...getTemplateOptions({ path: { id: templateId } }),
    staleTime: 'static',
    gcTime: 0,
  });
  const nestableQuery = useQuery({
    ...listNestableTemplatesOptions(),
    select: ({ items }) => items.filter(({ id }) => id !== templateId),
  });
  return (
    <QueryView query={templateQuery}>
      {template => (
        <QueryView query={nestableQuery}>
          {nestableTemplates => (
            <Builder
              key={template.id}
              initialTemplate={template}
              nestableTemplates={nestableTemplates}
            />
          )}
        </QueryView>
      )}
    </QueryView>
  );
}
