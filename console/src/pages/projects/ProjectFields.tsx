import { MultiSelect, Select, SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSelectOptions, useOptions } from '@console/hooks/useOptions';
import type { ProjectValues } from './projectForm';

const TIME_ZONES = ['UTC', ...Intl.supportedValuesOf('timeZone')];

export function ProjectFields({ form }: { form: UseFormReturnType<ProjectValues> }): ReactNode {
  const { t } = useTranslation();
  const { groups, templates } = useOptions();
  const { timeZone, templateIds } = form.values;
  // The browser's list omits aliases, which a project may have.
  const timeZoneOptions = [...new Set([...TIME_ZONES, timeZone])].map(value => ({
    value,
    label: value.replaceAll('_', ' '),
  }));
  const offeredTemplates = templates.filter(
    ({ id, isNestedOnly, isRetired }) => templateIds.includes(id) || (!isNestedOnly && !isRetired),
  );
  return (
    <>
      <TextInput
        data-autofocus
        label={t('common.name')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getInputProps('name')}
      />
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput
          label={t('projects.site')}
          maxLength={MAX_NAME_LENGTH}
          {...form.getInputProps('site')}
        />
        <Select
          label={t('projects.timeZone')}
          searchable
          allowDeselect={false}
          nothingFoundMessage={t('common.noMatchTitle')}
          data={timeZoneOptions}
          {...form.getInputProps('timeZone')}
        />
        <TextInput
          type="date"
          label={t('projects.startDate')}
          {...form.getInputProps('startDate')}
        />
        <TextInput type="date" label={t('projects.endDate')} {...form.getInputProps('endDate')} />
      </SimpleGrid>
      <MultiSelect
        label={t('users.groups')}
        description={t('projects.groupsHint')}
        searchable
        hidePickedOptions
        nothingFoundMessage={groups.length === 0 && t('users.noGroupsTitle')}
        data={buildSelectOptions(groups)}
        {...form.getInputProps('groupIds')}
      />
      <MultiSelect
        label={t('common.navigation.templates')}
        description={t('projects.templatesHint')}
        searchable
        hidePickedOptions
        nothingFoundMessage={offeredTemplates.length === 0 && t('projects.noPublishedTemplate')}
        data={buildSelectOptions(offeredTemplates)}
        {...form.getInputProps('templateIds')}
      />
    </>
  );
}
