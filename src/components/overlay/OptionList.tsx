import { filterBySearchText } from '@rondel/domain';
import { FlashList } from '@shopify/flash-list';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '@/constants/layout';
import { useTheme } from '@/theme/ThemeProvider';
import { ListRow } from '../common/ListRow';
import { SearchField } from '../common/SearchField';
import { NoMatch } from '../search/NoMatch';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionListProps<Value> {
  options: Option<Value>[];
  /** Leave undefined for a menu of commands. */
  selectedValue?: Value;
  isSearchable: boolean;
  onSelect: (value: Value) => void;
}

function RadioIcon({ isChecked }: { isChecked: boolean }): ReactNode {
  const { colors } = useTheme();
  return isChecked ? (
    <CircleCheck size={26} color={colors.onPrimary} fill={colors.primary} />
  ) : (
    <Circle size={26} strokeWidth={1.5} color={colors.strongBorder} />
  );
}

export function OptionList<Value extends string | null>({
  options,
  selectedValue,
  isSearchable,
  onSelect,
}: OptionListProps<Value>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');

  const renderOption = (
    { value, label, description, leading }: Option<Value>,
    key?: number,
  ): ReactElement => (
    <ListRow
      key={key}
      title={label}
      subtitle={description}
      leading={leading}
      trailing={selectedValue !== undefined && <RadioIcon isChecked={value === selectedValue} />}
      onPress={() => onSelect(value)}
      {...(selectedValue !== undefined && {
        role: 'radio',
        'aria-checked': value === selectedValue,
      })}
    />
  );

  if (!isSearchable) {
    return <View style={styles.shortList}>{options.map(renderOption)}</View>;
  }

  return (
    <View style={styles.searchableList}>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <FlashList
        data={filterBySearchText(
          options,
          searchText,
          ({ label, description = '' }) => `${label} ${description}`,
        )}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom + Spacing.lg }}
        ListEmptyComponent={<NoMatch />}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  shortList: { gap: Spacing.xs },
  searchableList: { flex: 1, gap: Spacing.sm, paddingHorizontal: Spacing.lg },
});
