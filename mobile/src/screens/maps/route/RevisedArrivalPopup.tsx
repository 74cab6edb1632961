import type { Coordinate } from '@thereby/contract';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { PopupSheet } from '@/components/PopupSheet';
import type { Itinerary } from '@/domain/itinerary';
import { MAX_FIX_OFFSET_METERS } from '@/domain/revisedArrival';
import { matchToRoute } from '@/domain/routeGeometry';
import { formatMeters, splitDistance } from '@/domain/routeText';
import { useLocationFix } from '@/hooks/useLocationFix';
import { LocationFailureBanner } from '@/screens/LocationFailureBanner';

import { useMarker } from './markerContext';
import { RevisedArrivalSign } from './RevisedArrivalSign';

interface RevisedArrivalPopupProps {
  itinerary: Itinerary;
  /** Receives the position of a location fix that is on the route. */
  onLocated: (position: number) => void;
  onClose: () => void;
}

/** "I'm here now": the arrival from the marker, or from one location fix. */
export function RevisedArrivalPopup({
  itinerary,
  onLocated,
  onClose,
}: RevisedArrivalPopupProps): ReactElement {
  const { position, isPlaced } = useMarker();
  const [isAtMarker, setIsAtMarker] = useState(isPlaced);
  const [fixOffsetMeters, setFixOffsetMeters] = useState(0);
  const locationFix = useLocationFix(handleFix);
  const unit = itinerary.input.distanceUnit;

  function handleFix(coordinate: Coordinate): void {
    const match = matchToRoute(itinerary.route.polyline, coordinate);
    const isOnRoute = match.offsetMeters <= MAX_FIX_OFFSET_METERS;
    setFixOffsetMeters(match.offsetMeters);
    setIsAtMarker(isOnRoute);
    if (isOnRoute) onLocated(match.position);
  }

  return (
    <PopupSheet title="I’m here now" onClose={onClose}>
      {isAtMarker ? (
        <RevisedArrivalSign itinerary={itinerary} position={position} />
      ) : (
        <AppText color="label">
          Say where you are on the route to see when you will get there.
        </AppText>
      )}
      {!isAtMarker && fixOffsetMeters > 0 && (
        <Banner
          icon="trail-sign-outline"
          tone="warning"
          message={`You are about ${formatMeters(fixOffsetMeters, unit, 0)} ${unit} from this route.`}
        />
      )}
      {locationFix.failure && (
        <LocationFailureBanner failure={locationFix.failure} onRetry={locationFix.request} />
      )}
      <Button
        variant={isAtMarker ? 'secondary' : 'primary'}
        icon="locate-outline"
        label="Use my location"
        busy={locationFix.isLocating}
        onPress={locationFix.request}
      />
      {!isAtMarker && (
        <Button
          variant="secondary"
          label={`At the marker, ${splitDistance(itinerary, position).covered} in`}
          onPress={() => setIsAtMarker(true)}
        />
      )}
    </PopupSheet>
  );
}
