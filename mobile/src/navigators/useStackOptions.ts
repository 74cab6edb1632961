import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useReducedMotion } from '@/theme';

/** Every screen draws its own header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'none' : 'default' };
}
