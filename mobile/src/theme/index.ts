export type { ColorName } from './palettes';
export * from './ThemeProvider';
export * from './tokens';
export * from './useTheme';
