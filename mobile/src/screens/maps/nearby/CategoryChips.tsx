import type { Category } from '@thereby/contract';
import { type ReactElement, useRef } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/AppText';
import { CategoryIcon } from '@/components/map/CategoryIcon';
import { FloatingPill, MAX_MAP_TEXT_SCALE } from '@/components/map/FloatingPill';
import { Touchable } from '@/components/Touchable';
import { getCategoryLabel, ORDERED_CATEGORIES } from '@/domain/placeText';
import { createStyleHook, sizes, spacing, useReducedMotion } from '@/theme';

interface CategoryChipsProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategoryChips({ value, onChange }: CategoryChipsProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const visibleWidth = useRef(0);
  const chipCenters = useRef(new Map<Category, number>());

  function selectCategory(category: Category): void {
    onChange(category);
    const x = (chipCenters.current.get(category) ?? 0) - visibleWidth.current / 2;
    scrollRef.current?.scrollTo({ x: Math.max(x, 0), animated: !isMotionReduced });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={({ nativeEvent }) => {
        visibleWidth.current = nativeEvent.layout.width;
      }}
      role="radiogroup"
      aria-label="Category"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {ORDERED_CATEGORIES.map((category) => {
        const isSelected = category === value;
        const color = isSelected ? 'onAction' : 'text';
        const label = getCategoryLabel(category);
        return (
          <FloatingPill
            key={category}
            onLayout={({ nativeEvent: { layout } }) =>
              chipCenters.current.set(category, layout.x + layout.width / 2)
            }
            style={isSelected && styles.selected}
          >
            <Touchable
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => selectCategory(category)}
              style={styles.chip}
            >
              <CategoryIcon
                category={category}
                filled={isSelected}
                color={color}
                size={sizes.smallIcon}
              />
              <AppText variant="label" color={color} maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}>
                {label}
              </AppText>
            </Touchable>
          </FloatingPill>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  chip: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.action },
}));
