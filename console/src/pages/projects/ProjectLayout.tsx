import { getProjectOptions } from '@rondel/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, useParams } from 'react-router';
import { Page } from '@console/components/Page';
import { QueryView } from '@console/components/QueryView';

export function ProjectLayout(): ReactNode {
  const { t } = useTranslation();
  const { projectId = '' } = useParams();
  const query = useQuery(getProjectOptions({ path: { id: projectId } }));
  return (
    <QueryView query={query}>
      {detail => (
        <Page
          title={detail.project.name}
          parent={{ label: t('common.navigation.projects'), to: '/projects' }}
          description={detail.project.site}
        >
          <Outlet context={detail} />
        </Page>
      )}
    </QueryView>
  );
}
