import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Radius, Spacing, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { MaxTextScale } from '@/constants/typography';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStyles } from '@/theme/createStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value> {
  tabs: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.target, !isCompact && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'onPrimary' : 'secondaryText'}
                numberOfLines={1}
                maxFontSizeMultiplier={MaxTextScale.compact}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { flexDirection: 'row', borderRadius: Radius.pill, backgroundColor: colors.fill },
  target: { flexGrow: 1, flexShrink: 1, height: TOUCH_TARGET_SIZE, padding: Spacing.xs },
  equalWidth: { flexBasis: 0 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill },
  selected: { backgroundColor: colors.primary },
  label: { fontSize: 14 },
}));
