import { Select, TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { MAX_NAME_LENGTH } from '@rondel/domain';
import { Search } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import type { FilterState } from '@console/hooks/useTableState';
import classes from './Toolbar.module.css';

const SEARCH_DEBOUNCE_MS = 250;
/** The part of a select's width that its padding and chevron take. */
const SELECT_INSET_PX = 48;

export function SearchFilter({ state, label }: { state: FilterState; label: string }): ReactNode {
  // While the input has focus, its text runs ahead of the URL.
  const [typedText, setTypedText] = useState<string | null>(null);
  const applySearch = useDebouncedCallback(
    (search: string) => state.setFilters({ search }),
    SEARCH_DEBOUNCE_MS,
  );
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Search size={16} />}
      maxLength={MAX_NAME_LENGTH}
      className={classes.searchFilter}
      value={typedText ?? state.getFilter('search') ?? ''}
      onChange={({ target }) => {
        setTypedText(target.value);
        applySearch(target.value);
      }}
      onBlur={() => {
        applySearch.flush();
        setTypedText(null);
      }}
    />
  );
}

interface SelectFilterProps {
  state: FilterState;
  /** The URL parameter. */
  name: string;
  label: string;
  options: { value: string; label: string }[];
}

export function SelectFilter({ state, name, label, options }: SelectFilterProps): ReactNode {
  return (
    <Select
      aria-label={label}
      placeholder={label}
      data={options}
      value={state.getFilter(name) ?? null}
      onChange={value => state.setFilters({ [name]: value })}
      clearable
      searchable={options.length > 8}
      className={classes.selectFilter}
      miw={`calc(${label.length}ch + ${SELECT_INSET_PX}px)`}
      comboboxProps={{ width: 240, position: 'bottom-start' }}
    />
  );
}
