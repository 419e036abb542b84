import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Spacing } from '@/constants/layout';
import { findFieldIndex, findNextFieldId, type FormRow } from './formRows';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 40, minimumViewTime: 50 };

type ListProps = Pick<
  FlashListProps<FormRow>,
  'onLoad' | 'onScrollBeginDrag' | 'onViewableItemsChanged' | 'viewabilityConfig'
>;

export interface FormScroll {
  listProps: ListProps & { ref: Ref<FlashListRef<FormRow>> };
  currentSectionId: string | undefined;
  /** The field that the user last jumped to. */
  highlightedFieldId: string | undefined;
  jumpToSection: (sectionId: string) => void;
  jumpToField: (fieldId: string) => void;
  /** Jumps to the first of `fieldIds` that follows the current position. */
  jumpToNextField: (fieldIds: string[]) => void;
}

interface InitialPosition {
  /** Highlighted, and preferred to `resumedFieldId`. */
  requestedFieldId: string | undefined;
  resumedFieldId: string | undefined;
}

export function useFormScroll(
  rows: FormRow[],
  { requestedFieldId, resumedFieldId }: InitialPosition,
): FormScroll {
  const listRef = useRef<FlashListRef<FormRow>>(null);
  const isMotionReduced = useReducedMotion();
  const [highlightedFieldId, setHighlightedFieldId] = useState(requestedFieldId);
  const [currentSectionId, setCurrentSectionId] = useState<string>();
  // A short last section cannot reach the top of the list, and must still be selectable.
  const chosenSectionId = useRef<string>(undefined);
  const [scrollTarget, setScrollTarget] = useState<{ index: number; animated: boolean }>();

  // The list measures its header only when it renders, and the header grows as its data loads.
  useEffect(() => {
    if (scrollTarget) {
      void listRef.current?.scrollToIndex({ ...scrollTarget, viewOffset: -Spacing.md });
    }
  }, [scrollTarget]);

  function getVisibleRange(): { startIndex: number; endIndex: number } {
    return listRef.current?.computeVisibleIndices() ?? { startIndex: 0, endIndex: 0 };
  }

  function isRowVisible(index: number): boolean {
    const { startIndex, endIndex } = getVisibleRange();
    return index >= startIndex && index <= endIndex;
  }

  function scrollToRow(index: number, animated = !isMotionReduced): void {
    Keyboard.dismiss();
    setScrollTarget({ index, animated });
  }

  function jumpToField(fieldId: string): void {
    setHighlightedFieldId(fieldId);
    scrollToRow(findFieldIndex(rows, fieldId));
  }

  return {
    currentSectionId,
    highlightedFieldId,
    jumpToField,
    jumpToSection: sectionId => {
      chosenSectionId.current = sectionId;
      setCurrentSectionId(sectionId);
      setHighlightedFieldId(undefined);
      scrollToRow(rows.findIndex(row => row.sectionId === sectionId));
    },
    jumpToNextField: fieldIds => {
      const highlightedIndex = findFieldIndex(rows, highlightedFieldId);
      const startIndex = isRowVisible(highlightedIndex)
        ? highlightedIndex + 1
        : getVisibleRange().startIndex;
      const fieldId = findNextFieldId(rows, fieldIds, startIndex);
      if (fieldId !== undefined) {
        jumpToField(fieldId);
      }
    },
    listProps: {
      ref: listRef,
      viewabilityConfig: VIEWABILITY_CONFIG,
      onLoad: () => {
        const index = findFieldIndex(rows, requestedFieldId ?? resumedFieldId);
        if (index >= getVisibleRange().endIndex) {
          scrollToRow(index, false);
        }
      },
      onScrollBeginDrag: () => {
        chosenSectionId.current = undefined;
        setHighlightedFieldId(undefined);
      },
      onViewableItemsChanged: ({ viewableItems }) => {
        const sectionIds = viewableItems.flatMap(({ item }) => item?.sectionId ?? []);
        if (sectionIds.length > 0) {
          setCurrentSectionId(
            sectionIds.find(id => id === chosenSectionId.current) ?? sectionIds[0],
          );
        }
      },
    },
  };
}
