import { memo, type ReactElement } from 'react';

import { type ColorName, sizes, useTheme } from '@/theme';
import { Ionicons } from '@/theme/iconSet';

/** To use another Ionicon, write its name and run `npm run generate:icons -w mobile`. */
export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({
  name,
  color = 'action',
  size = sizes.icon,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
});
