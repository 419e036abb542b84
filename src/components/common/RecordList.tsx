import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Spacing } from '@/constants/layout';
import { useSyncNow } from '@/hooks/useSync';

function ItemSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

/** A virtualised list of cards. Pulling it down syncs. */
export function RecordList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const insets = useSafeAreaInsets();
  const sync = useSyncNow();
  return (
    <FlashList
      tabIndex={0}
      ItemSeparatorComponent={ItemSeparator}
      contentContainerStyle={{ padding: Spacing.lg, paddingBottom: insets.bottom + Spacing.lg }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={sync.isPending}
      onRefresh={() => sync.mutate()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ separator: { height: Spacing.md } });
