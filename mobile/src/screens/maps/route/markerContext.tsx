import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  use,
  useMemo,
  useRef,
  useState,
} from 'react';

/** The marker waits halfway until the user places it. */
const DEFAULT_POSITION = 0.5;

/** Positions are fractions of the route's distance. */
interface MarkerControls {
  getPosition: () => number;
  /** `null` returns the marker to its default. */
  setPosition: (position: number | null) => void;
}

const PositionContext = createContext<number | null>(null);
const ControlsContext = createContext<MarkerControls | null>(null);

export function MarkerProvider({ children }: PropsWithChildren): ReactElement {
  const [position, setPosition] = useState<number | null>(null);
  const positionRef = useRef(position);
  const controls = useMemo<MarkerControls>(
    () => ({
      getPosition: () => positionRef.current ?? DEFAULT_POSITION,
      setPosition(nextPosition) {
        positionRef.current = nextPosition;
        setPosition(nextPosition);
      },
    }),
    [],
  );
  return (
    <ControlsContext value={controls}>
      <PositionContext value={position}>{children}</PositionContext>
    </ControlsContext>
  );
}

/** Re-renders its caller on every frame of a slide. */
export function useMarker(): { position: number; isPlaced: boolean } {
  const position = use(PositionContext);
  return { position: position ?? DEFAULT_POSITION, isPlaced: position !== null };
}

/** Never re-renders its caller. */
export function useMarkerControls(): MarkerControls {
  const controls = use(ControlsContext);
  if (!controls) throw new Error('useMarkerControls was called outside MarkerProvider');
  return controls;
}
