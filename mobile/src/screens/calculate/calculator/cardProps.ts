import type { FieldScroller } from './useFieldScroller';

/** Both are stable between keystrokes, so a memoised card re-renders only for its own values. */
export interface FieldCardProps {
  scroller: FieldScroller;
  error: string | undefined;
}
