import { Select, type SelectProps } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SelectOption } from '@console/hooks/useOptions';

const SEARCH_DEBOUNCE_MS = 200;

interface RemoteSelectProps extends SelectProps {
  /** The server's matches for the last text passed to `onSearch`. */
  options: SelectOption[];
  /** Names the initial value, which `options` may not hold. */
  initialLabel?: string | null;
  onSearch: (search: string) => void;
}

/** A select over a list that is too long to load whole. */
export function RemoteSelect({
  options,
  initialLabel,
  onSearch,
  value,
  onChange,
  ...selectProps
}: RemoteSelectProps): ReactNode {
  const { t } = useTranslation();
  const [selectedLabel, setSelectedLabel] = useState(initialLabel ?? '');
  // Mantine reports the selected label as search text too.
  const applySearch = useDebouncedCallback(
    (search: string) => onSearch(search === selectedLabel ? '' : search),
    SEARCH_DEBOUNCE_MS,
  );
  const selectedOptions = value ? [{ value, label: selectedLabel }] : [];
  return (
    <Select
      searchable
      clearable
      maxLength={MAX_NAME_LENGTH}
      nothingFoundMessage={t('common.noMatchTitle')}
      data={[...selectedOptions, ...options.filter(option => option.value !== value)]}
      filter={input => input.options}
      value={value || null}
      onChange={(nextValue, option) => {
        setSelectedLabel(option?.label ?? '');
        onChange?.(nextValue, option);
      }}
      onSearchChange={applySearch}
      {...selectProps}
    />
  );
}
