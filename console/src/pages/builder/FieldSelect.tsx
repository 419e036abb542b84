import { Select, type SelectProps } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Field } from '@rondel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const MAX_LISTED_FIELDS = 100;

/** Builds its options only while it is open, because `fields` may hold thousands. */
export function FieldSelect({
  fields,
  ...selectProps
}: SelectProps & { fields: Field[] }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, dropdown] = useDisclosure();
  const listedFields = isOpen ? fields : fields.filter(({ id }) => id === selectProps.value);
  return (
    <Select
      searchable
      limit={MAX_LISTED_FIELDS}
      nothingFoundMessage={t('common.noMatchTitle')}
      data={listedFields.map(({ id, label }) => ({
        value: id,
        label: label || t('builder.untitledField'),
      }))}
      onDropdownOpen={dropdown.open}
      onDropdownClose={dropdown.close}
      {...selectProps}
    />
  );
}
