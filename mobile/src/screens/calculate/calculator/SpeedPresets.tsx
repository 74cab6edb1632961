import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useIsCompact } from '@/components/useIsCompact';
import { formatSpeed } from '@/domain/quantityFormat';
import { getSpeedPresets } from '@/domain/speedEntry';
import { getShownText } from '@/domain/tripDraft';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDraft } from '@/hooks/useDraft';
import { measureTyped } from '@/store/tripSlice';
import { createStyleHook, radius, sizes, spacing } from '@/theme';

const MAX_COMPACT_COLUMNS = 3;
const MAX_LABEL_SCALE = 1.4;

export const SpeedPresets = memo(function SpeedPresets(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const unit = useDraft((draft) => draft.distanceUnit);
  const route = useDraft((draft) => draft.route);
  const presets = getSpeedPresets(unit, route);
  const selectedSpeed = useDraft(
    (draft) => presets.find(({ speed }) => speed === Number(getShownText(draft, 'speed')))?.speed,
  );
  const isWrapped = isCompact && presets.length > MAX_COMPACT_COLUMNS;
  return (
    <View role="radiogroup" aria-label="Speed presets" style={styles.presets}>
      {presets.map(({ label, speed }) => {
        const isSelected = speed === selectedSpeed;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${label}, ${formatSpeed(speed, unit)}`}
            onPress={() => dispatch(measureTyped({ field: 'speed', text: String(speed) }))}
            style={[styles.preset, isWrapped && styles.halfWidth, isSelected && styles.selected]}
          >
            <AppText variant="heading" color={isSelected ? 'onAction' : 'text'}>
              {speed}
            </AppText>
            <AppText
              variant="hint"
              color={isSelected ? 'onAction' : 'label'}
              centered
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: {
    flexGrow: 1,
    flexBasis: 0,
    paddingVertical: spacing.xs,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    borderRadius: radius.control,
    backgroundColor: colors.inset,
  },
  halfWidth: { flexBasis: '40%' },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
}));
