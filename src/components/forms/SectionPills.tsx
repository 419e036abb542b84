import { countProgress, type FormContent, type Section } from '@rondel/domain';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Pill, PillRow } from '../common/Pill';

/** Keeps the end of the previous pill in view. */
const PILL_SCROLL_MARGIN = 72;

interface SectionPillsProps {
  sections: Section[];
  /** Null hides the counts. */
  countedForm: FormContent | null;
  currentSectionId: string | undefined;
  onSelect: (sectionId: string) => void;
}

/** Draws nothing for a form with one section. */
export function SectionPills({
  sections,
  countedForm,
  currentSectionId,
  onSelect,
}: SectionPillsProps): ReactNode {
  const rowRef = useRef<ScrollView>(null);
  const pillOffsets = useRef(new Map<string | undefined, number>());
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    const x = Math.max(0, (pillOffsets.current.get(currentSectionId) ?? 0) - PILL_SCROLL_MARGIN);
    rowRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [currentSectionId, isMotionReduced]);

  if (sections.length < 2) {
    return null;
  }
  return (
    <PillRow ref={rowRef}>
      {sections.map(({ id, title, fields }) => {
        const { answeredCount = 0, requiredCount = 0 } = countedForm
          ? countProgress(fields, countedForm)
          : {};
        const hasUnanswered = answeredCount < requiredCount;
        return (
          <View
            key={id}
            onLayout={event => pillOffsets.current.set(id, event.nativeEvent.layout.x)}
          >
            <Pill
              role="radio"
              label={hasUnanswered ? `${title} ${answeredCount}/${requiredCount}` : title}
              icon={requiredCount > 0 && !hasUnanswered ? Check : undefined}
              iconTone="success"
              isSelected={id === currentSectionId}
              onPress={() => onSelect(id)}
            />
          </View>
        );
      })}
    </PillRow>
  );
}
