import { getControlPlanOptions } from '@rondel/api-client/queries';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';
import { QueryView } from '@console/components/QueryView';
import { PlanEditor } from './PlanEditor';

export function PlanEditorPage(): ReactNode {
  const { planId = '' } = useParams();
  // The editor copies the first result, so that must not come from the cache.
  const query = useQuery({ ...getControlPlanOptions({ path: { id: planId } }), gcTime: 0 });
  return <QueryView query={query}>{plan => <PlanEditor key={plan.id} plan={plan} />}</QueryView>;
}
