export type { ColorName, Palette } from './palettes';
export * from './ThemeProvider';
export * from './tokens';
export * from './useTheme';
