export type { ColorName, Palette } from './palettes';
export * from './tokens';
export * from './useTheme';
