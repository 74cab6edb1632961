import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapVisibilityContext } from '@/components/map/InteractiveMap';
import { SegmentedControl } from '@/components/SegmentedControl';
import { createStyleHook, sizes, spacing } from '@/theme';

import type { MapsHomeScreenProps } from './mapPaneProps';
import { NearbyPane } from './nearby/NearbyPane';
import { RouteMapPane } from './route/RouteMapPane';

const SWITCH_WIDTH = 212;
const PANE_SEGMENTS = [
  { value: 'route', label: 'Route' },
  { value: 'nearby', label: 'Nearby' },
] as const;

export function MapsHomeScreen({
  navigation,
  route: { params },
}: MapsHomeScreenProps): ReactElement {
  const styles = useStyles();
  const switchTop = useSafeAreaInsets().top + spacing.md;
  const topInset = switchTop + sizes.touchTarget + spacing.md;
  const activePane = params?.pane ?? 'route';
  const routePoint = params?.pane === 'nearby' ? params.center : undefined;

  function handlePaneChange(pane: typeof activePane): void {
    Keyboard.dismiss();
    navigation.replaceParams({ pane });
  }

  return (
    <View style={styles.fill}>
      <SegmentedControl
        label="Map"
        segments={PANE_SEGMENTS}
        value={activePane}
        onChange={handlePaneChange}
        style={[styles.switch, { top: switchTop }]}
      />
      <Pane isActive={activePane === 'route'}>
        <RouteMapPane navigation={navigation} topInset={topInset} />
      </Pane>
      <Pane isActive={activePane === 'nearby'}>
        <NearbyPane navigation={navigation} topInset={topInset} routePoint={routePoint} />
      </Pane>
    </View>
  );
}

/** Mounts its children when first active, and keeps their state while another pane shows. */
function Pane({ isActive, children }: PropsWithChildren<{ isActive: boolean }>): ReactElement {
  const styles = useStyles();
  const [wasActive, setWasActive] = useState(isActive);
  if (isActive && !wasActive) setWasActive(true);
  return (
    <View style={isActive ? styles.fill : styles.hidden}>
      <MapVisibilityContext value={isActive}>{wasActive && children}</MapVisibilityContext>
    </View>
  );
}

const useStyles = createStyleHook(({ shadows }) => ({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  switch: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: SWITCH_WIDTH,
    boxShadow: shadows.floating,
  },
}));
