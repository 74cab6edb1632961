import type { Place } from '@thereby/contract';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { MAX_MAP_TEXT_SCALE } from '@/components/map/FloatingPill';
import { Touchable } from '@/components/Touchable';
import { formatPlaceDistance } from '@/domain/placeText';
import type { DistanceUnit } from '@/domain/units';
import { createStyleHook, radius, sizes, spacing } from '@/theme';

import { CategoryTile } from '../CategoryTile';

interface PlaceRowProps {
  place: Place;
  unit: DistanceUnit;
  selected: boolean;
  onPress: (place: Place) => void;
}

export const PlaceRow = memo(function PlaceRow({
  place,
  unit,
  selected,
  onPress,
}: PlaceRowProps): ReactElement {
  const styles = useStyles();
  const distance = formatPlaceDistance(place.distanceM, unit);
  return (
    <Touchable
      testID="place-row"
      aria-label={[place.name, place.address, distance, selected && 'selected']
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(place)}
      style={[styles.row, selected && styles.selected]}
    >
      <CategoryTile category={place.category} selected={selected} />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {place.name}
        </AppText>
        {place.address !== '' && (
          <AppText variant="hint" color="hint" numberOfLines={1}>
            {place.address}
          </AppText>
        )}
      </View>
      <AppText variant="strong" tabular maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}>
        {distance}
      </AppText>
      <Icon name="chevron-forward" color="hint" size={sizes.smallIcon} />
    </Touchable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.actionTint },
  text: { flex: 1, marginLeft: spacing.xs },
}));
