import { createContext, type PropsWithChildren, type ReactElement, use, useState } from 'react';

const DEFAULT_POSITION = 0.5;

const PositionContext = createContext<number | null>(null);
const SetPositionContext = createContext<(position: number | null) => void>(() => {});

/** The marker moves on every frame of a slide, so only the components that read it re-render. */
export function MarkerProvider({ children }: PropsWithChildren): ReactElement {
  const [position, setPosition] = useState<number | null>(null);
  return (
    <SetPositionContext value={setPosition}>
      <PositionContext value={position}>{children}</PositionContext>
    </SetPositionContext>
  );
}

/** `position` is a fraction of the route's distance. The marker waits halfway until it is placed. */
export function useMarker(): { position: number; isPlaced: boolean } {
  const position = use(PositionContext);
  return { position: position ?? DEFAULT_POSITION, isPlaced: position !== null };
}

/** `null` returns the marker to its default. */
export function useSetMarkerPosition(): (position: number | null) => void {
  return use(SetPositionContext);
}
