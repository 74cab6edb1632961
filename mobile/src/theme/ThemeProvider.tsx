import { createContext, type PropsWithChildren, type ReactElement, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { useSystemReducedMotion } from './useSystemReducedMotion';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from './useTheme';

// Held at the root because the system answers asynchronously, too late for a popup's first frame.
const ReducedMotionContext = createContext(false);

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Follows the system's colour scheme and Reduce Motion setting. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isMotionReduced = useSystemReducedMotion();
  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>
    </ThemeContext>
  );
}
