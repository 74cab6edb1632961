import type { Category } from '@thereby/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryIcon } from '@/components/map/CategoryIcon';
import { createStyleHook, radius, sizes } from '@/theme';

interface CategoryTileProps {
  category: Category;
  selected?: boolean;
}

export function CategoryTile({ category, selected }: CategoryTileProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, selected && styles.selected]}>
      <CategoryIcon
        category={category}
        filled={selected}
        color={selected ? 'onAction' : 'action'}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.actionTint,
  },
  selected: { backgroundColor: colors.action },
}));
