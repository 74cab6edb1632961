import type { Category } from '@thereby/contract';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, sizes, useTheme } from '@/theme';

import { Icon } from '../Icon';
import { CATEGORY_GLYPHS, GLYPH_GRID_SIZE, GLYPH_STROKE_WIDTH } from './categoryGlyphs';

interface CategoryIconProps {
  category: Category;
  filled?: boolean;
  color?: ColorName;
  size?: number;
}

export function CategoryIcon({
  category,
  filled = false,
  color = 'action',
  size = sizes.icon,
}: CategoryIconProps): ReactElement {
  const { colors } = useTheme();
  const glyph = CATEGORY_GLYPHS[category];
  if (typeof glyph === 'string') {
    return <Icon name={filled ? glyph : `${glyph}-outline`} color={color} size={size} />;
  }
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${GLYPH_GRID_SIZE} ${GLYPH_GRID_SIZE}`}
      stroke={colors[color]}
      strokeWidth={GLYPH_STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={glyph.body} fill={filled ? colors[color] : 'none'} />
      <Path d={glyph.strokes} fill="none" />
    </Svg>
  );
}
