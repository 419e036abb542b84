import type { Field, Submission } from '@rondel/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Spacing } from '@/constants/layout';
import { Button } from '../../common/Button';
import { RecordList } from '../../common/RecordList';
import { useOverlays } from '../../overlay/OverlayContext';
import { useFormContext } from '../FormContext';
import { useOpenForm } from '../useOpenForm';
import { getNestedContent } from './nestedContent';
import { NestedFormRow } from './NestedFormRow';

const MAX_INLINE_ITEM_COUNT = 5;

interface NestedItemsProps {
  field: Field;
  items: Submission[];
}

/** Unsigned items take the inline rows first, then items with a failed check. The order is kept. */
function selectInlineItems(items: Submission[]): Submission[] {
  const itemsByPriority = new Set([
    ...items.filter(item => item.status !== 'signed'),
    ...items.filter(item => item.passedCheckCount < item.checkCount),
    ...items,
  ]);
  const inlineItems = [...itemsByPriority].slice(0, MAX_INLINE_ITEM_COUNT);
  return items.filter(item => inlineItems.includes(item));
}

/** The forms of one nested field. A long list opens in a virtualised sheet. */
export function NestedItems({ field, items }: NestedItemsProps): ReactNode {
  const { t } = useTranslation();
  const records = useFormContext();
  const { showOverlay } = useOverlays();
  const openForm = useOpenForm();

  function renderItem(
    item: Submission,
    onSelect: (itemId: string) => void,
    key?: string,
  ): ReactElement {
    const content = getNestedContent(item, records);
    const title = field.isRepeating
      ? t('forms.items.title', { number: items.indexOf(item) + 1 })
      : (content?.template.name ?? field.label);
    return (
      <NestedFormRow
        key={key}
        title={title}
        item={item}
        content={content}
        onPress={() => onSelect(item.id)}
      />
    );
  }

  async function showAllItems(): Promise<void> {
    const itemId = await showOverlay<string>({
      title: field.label,
      presentation: 'list',
      renderContent: close => (
        <RecordList
          data={items}
          keyExtractor={item => item.id}
          renderItem={({ item }) => renderItem(item, close)}
          onRefresh={null}
        />
      ),
    });
    if (itemId !== undefined) {
      openForm(itemId);
    }
  }

  return (
    <View style={styles.items}>
      {selectInlineItems(items).map(item => renderItem(item, openForm, item.id))}
      {items.length > MAX_INLINE_ITEM_COUNT && (
        <Button
          label={t('forms.items.showAll', { total: items.length })}
          variant="plain"
          onPress={showAllItems}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ items: { gap: Spacing.sm } });
