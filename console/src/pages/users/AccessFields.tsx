import { MultiSelect, Select, SimpleGrid } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { LOCALES, ROLES } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';

interface AccessFieldsProps {
  getInputProps: (field: 'role' | 'groupIds' | 'locale') => GetInputPropsReturnType;
  hasLocale?: boolean;
}

export function AccessFields({ getInputProps, hasLocale }: AccessFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { groups } = useOptions();
  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: hasLocale ? 2 : 1 }} spacing="sm">
        <Select
          label={t('users.role')}
          allowDeselect={false}
          data={ROLES.map(role => ({ value: role, label: t(`common.roles.${role}`) }))}
          {...getInputProps('role')}
        />
        {hasLocale && (
          <Select
            label={t('common.language')}
            allowDeselect={false}
            data={LOCALES.map(locale => ({ value: locale, label: t(`common.locales.${locale}`) }))}
            {...getInputProps('locale')}
          />
        )}
      </SimpleGrid>
      <MultiSelect
        label={t('users.groups')}
        description={t('users.groupsHint')}
        searchable
        hidePickedOptions
        nothingFoundMessage={groups.length === 0 && t('users.noGroupsTitle')}
        data={buildSelectOptions(groups)}
        {...getInputProps('groupIds')}
      />
    </>
  );
}
