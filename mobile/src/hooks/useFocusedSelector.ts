import { useIsFocused } from '@react-navigation/native';

import type { RootState } from '@/store/rootReducer';

import { useAppSelector } from './useAppStore';

/** Keeps its last value while the screen is hidden, so that typing elsewhere does not re-render it. */
export function useFocusedSelector<Selected>(select: (state: RootState) => Selected): Selected {
  const isFocused = useIsFocused();
  return useAppSelector(select, (previous, next) => !isFocused || previous === next);
}
