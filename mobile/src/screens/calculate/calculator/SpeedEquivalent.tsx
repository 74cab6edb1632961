import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_SPEED } from '@/domain/fieldRules';
import { formatOtherUnitSpeed, stepSpeed } from '@/domain/speedEntry';
import { getShownText } from '@/domain/tripDraft';
import { DISTANCE_NAMES } from '@/domain/units';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { measureTyped } from '@/store/tripSlice';
import { sizes } from '@/theme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Shows the speed in the other unit. To a screen reader it is the adjustable speed. */
export function SpeedEquivalent(): ReactElement {
  const dispatch = useAppDispatch();
  const unit = useDraft((draft) => draft.distanceUnit);
  const shownText = useDraft((draft) => getShownText(draft, 'speed'));
  const equivalent = useDraft(formatOtherUnitSpeed);

  function adjustSpeed({ nativeEvent }: AccessibilityActionEvent): void {
    const speed = stepSpeed(shownText, unit, nativeEvent.actionName === 'increment' ? 1 : -1);
    if (speed !== null) dispatch(measureTyped({ field: 'speed', text: String(speed) }));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={adjustSpeed}
      aria-label="Speed"
      aria-valuemin={0}
      aria-valuemax={MAX_SPEED}
      aria-valuenow={Math.min(Math.round(Number(shownText) || 0), MAX_SPEED)}
      aria-valuetext={
        shownText ? `${shownText} ${DISTANCE_NAMES[unit]} per hour, ${equivalent}` : 'Not set'
      }
      style={styles.target}
    >
      <AppText variant="hint" color="hint" tabular>
        {equivalent}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
