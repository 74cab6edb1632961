import {
  type Category,
  MAX_NEARBY_RADIUS_METERS,
  MAX_NEARBY_RESULTS,
  type Place,
} from '@thereby/contract';
import { type ReactElement, useEffect, useRef } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { MAX_MAP_TEXT_SCALE } from '@/components/map/FloatingPill';
import { MapSheet, type MapSheetHandle } from '@/components/map/MapSheet';
import { StatusView } from '@/components/StatusView';
import { formatPlaceCount, formatPlaceDistance, getCategoryLabel } from '@/domain/placeText';
import { useDraft } from '@/hooks/useDraft';
import type { Lookup } from '@/hooks/useLookup';
import { OFFLINE_MESSAGE } from '@/services/geoService';

import { MapDataCredit } from '../MapDataCredit';
import { PlaceRow } from './PlaceRow';
import type { SearchOrigin } from './useSearchOrigin';

const LIST_RESTING_FRACTION = 0.4;
/** On a small phone the sheet rises to show a whole message, and Retry, without scrolling. */
const MIN_STATUS_HEIGHTS = { idle: 260, loading: 0, loaded: 280, failed: 380 };

interface PlacesSheetProps {
  origin: SearchOrigin | null;
  isLocating: boolean;
  category: Category;
  lookup: Lookup<Place[]>;
  selectedPlaceId: string | null;
  topInset: number;
  onPlacePress: (place: Place) => void;
  onHeightChange: (height: number) => void;
}

export function PlacesSheet({
  origin,
  isLocating,
  category,
  lookup,
  selectedPlaceId,
  topInset,
  onPlacePress,
  onHeightChange,
}: PlacesSheetProps): ReactElement {
  const unit = useDraft((draft) => draft.distanceUnit);
  const { height: windowHeight } = useWindowDimensions();
  const sheetRef = useRef<MapSheetHandle>(null);
  const scrollRef = useRef<ScrollView>(null);
  const places = lookup.value ?? [];
  const minHeight = places.length > 0 ? 0 : MIN_STATUS_HEIGHTS[lookup.status];
  const orderNote =
    places.length > 1 && places.length < MAX_NEARBY_RESULTS ? ' · nearest first' : '';
  const radiusText = formatPlaceDistance(MAX_NEARBY_RADIUS_METERS, unit, 0);

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    if (lookup.status === 'failed') sheetRef.current?.snapTo('resting');
  }, [lookup.status]);

  return (
    <MapSheet
      ref={sheetRef}
      scrollRef={scrollRef}
      contentName="list of places"
      topInset={topInset}
      restingFraction={Math.max(minHeight / windowHeight, LIST_RESTING_FRACTION)}
      onHeightChange={onHeightChange}
      header={
        <>
          <AppText
            role="heading"
            variant="heading"
            aria-live="polite"
            maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
          >
            {formatTitle(places.length, category)}
          </AppText>
          {origin && (
            <AppText
              variant="hint"
              color="hint"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_MAP_TEXT_SCALE}
            >
              {`Within ${radiusText} of ${origin.label}${orderNote}`}
            </AppText>
          )}
        </>
      }
    >
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          unit={unit}
          selected={place.id === selectedPlaceId}
          onPress={onPlacePress}
        />
      ))}
      {places.length > 0 ? (
        <MapDataCredit />
      ) : (
        <PlacesStatus lookup={lookup} isLocating={isLocating} />
      )}
    </MapSheet>
  );
}

function formatTitle(placeCount: number, category: Category): string {
  if (placeCount === 0) return getCategoryLabel(category);
  const countText = formatPlaceCount(placeCount, category);
  return placeCount < MAX_NEARBY_RESULTS ? countText : `Nearest ${countText}`;
}

function PlacesStatus({
  lookup,
  isLocating,
}: Pick<PlacesSheetProps, 'lookup' | 'isLocating'>): ReactElement {
  switch (lookup.status) {
    case 'idle':
      return isLocating ? (
        <StatusView
          icon="loading"
          title="Finding your location"
          message="Or search a town or address above."
        />
      ) : (
        <StatusView
          icon="search"
          title="Where should we look?"
          message="Search a town or address above."
        />
      );
    case 'loading':
      return <StatusView icon="loading" title="Looking nearby" />;
    case 'failed':
      return (
        <StatusView
          icon="cloud-offline-outline"
          tone="error"
          title={OFFLINE_MESSAGE}
          action={{ label: 'Retry', onPress: lookup.retry }}
        />
      );
    case 'loaded':
      return (
        <StatusView
          icon="trail-sign-outline"
          title="Nothing nearby in this category"
          message="Try another category or area."
        />
      );
  }
}
