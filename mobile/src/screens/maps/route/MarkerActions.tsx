import type { Coordinate } from '@thereby/contract';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { Itinerary } from '@/domain/itinerary';
import { getCoordinateAt } from '@/domain/routeGeometry';
import { addStop, moveStop } from '@/domain/stopEdits';
import { MAX_STOP_COUNT, STOP_LIMIT_MESSAGE } from '@/domain/stops';
import { useAppDispatch } from '@/hooks/useAppStore';
import { editStops } from '@/store/routeThunks';
import { toastShown } from '@/store/toastSlice';
import { createStyleHook, radius, sizes, spacing } from '@/theme';

import { useMarkerControls } from './markerContext';
import { MoveStopPopup } from './MoveStopPopup';
import { RevisedArrivalPopup } from './RevisedArrivalPopup';

interface ActionTileProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface MarkerActionsProps {
  itinerary: Itinerary;
  onShowPosition: (position: number) => void;
  onShowNearby: (center: Coordinate) => void;
}

function ActionTile({ icon, label, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} size={sizes.smallIcon} />
      <AppText variant="hint" color="action" centered>
        {label}
      </AppText>
    </Touchable>
  );
}

/** What can be done at the marker's position. */
export function MarkerActions({
  itinerary,
  onShowPosition,
  onShowNearby,
}: MarkerActionsProps): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { getPosition } = useMarkerControls();
  const [openPopup, setOpenPopup] = useState<'moveStop' | 'revisedArrival' | null>(null);
  const stopCount = itinerary.stops.length;
  const closePopup = (): void => setOpenPopup(null);

  function addStopHere(): void {
    if (stopCount === MAX_STOP_COUNT) dispatch(toastShown(STOP_LIMIT_MESSAGE));
    else dispatch(editStops((plan) => addStop(plan, getPosition())));
  }

  function moveStopHere(stopIndex: number): void {
    dispatch(editStops((plan) => moveStop(plan, stopIndex, getPosition())));
    closePopup();
  }

  return (
    <>
      <View style={styles.tiles}>
        <ActionTile icon="add-circle-outline" label="Add stop" onPress={addStopHere} />
        {stopCount > 0 && (
          <ActionTile
            icon="move-outline"
            label="Move stop"
            onPress={() => (stopCount === 1 ? moveStopHere(0) : setOpenPopup('moveStop'))}
          />
        )}
        <ActionTile
          icon="search-outline"
          label="Nearby here"
          onPress={() => onShowNearby(getCoordinateAt(itinerary.route.polyline, getPosition()))}
        />
        <ActionTile
          icon="time-outline"
          label="I’m here now"
          onPress={() => setOpenPopup('revisedArrival')}
        />
      </View>
      {openPopup === 'moveStop' && (
        <MoveStopPopup itinerary={itinerary} onSelect={moveStopHere} onClose={closePopup} />
      )}
      {openPopup === 'revisedArrival' && (
        <RevisedArrivalPopup
          itinerary={itinerary}
          onLocated={onShowPosition}
          onClose={closePopup}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginBottom: spacing.xs },
  tile: {
    flexGrow: 1,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.actionTint,
  },
}));
