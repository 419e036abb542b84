import type { GetInputPropsReturnType } from '@mantine/form';
import { listEquipmentOptions } from '@rondel/api-client/queries';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoteSelect } from '@console/components/RemoteSelect';
import { useProjectContext } from '../projects/useProjectContext';

interface EquipmentSelectProps extends GetInputPropsReturnType {
  /** Names the initial value. */
  initialLabel?: string | null;
}

export function EquipmentSelect(props: EquipmentSelectProps): ReactNode {
  const { t } = useTranslation();
  const { project } = useProjectContext();
  const [search, setSearch] = useState('');
  const { data } = useQuery({
    ...listEquipmentOptions({
      path: { projectId: project.id },
      query: { search, status: 'in_service' },
    }),
    placeholderData: keepPreviousData,
  });
  const options =
    data?.items.map(({ id, tag, name }) => ({ value: id, label: `${tag} · ${name}` })) ?? [];
  return (
    <RemoteSelect
      label={t('records.equipment')}
      placeholder={t('projects.none')}
      options={options}
      onSearch={setSearch}
      {...props}
    />
  );
}
