import type { ComponentProps, ReactElement } from 'react';

import { MapSheet } from '@/components/map/MapSheet';
import { StatusView } from '@/components/StatusView';
import type { AddressEntries } from '@/domain/addresses';
import { NO_ROUTE_MESSAGE } from '@/domain/routeText';
import type { RouteRequestStatus } from '@/hooks/useRouteRequest';
import { OFFLINE_MESSAGE } from '@/services/geoService';

const MAX_RESTING_FRACTION = 0.66;

interface NoRouteSheetProps {
  entries: AddressEntries;
  status: RouteRequestStatus;
  topInset: number;
  onHeightChange: (height: number) => void;
  onRetry: () => void;
  onEditEndpoints: () => void;
}

function getStatusProps({
  entries,
  status,
  onRetry,
  onEditEndpoints,
}: NoRouteSheetProps): ComponentProps<typeof StatusView> {
  const action = { label: 'Find a route', onPress: onEditEndpoints };
  if (status === 'offline')
    return {
      icon: 'cloud-offline-outline',
      tone: 'error',
      title: OFFLINE_MESSAGE,
      action: { label: 'Retry', onPress: onRetry },
    };
  if (status === 'noRoute')
    return {
      icon: 'trail-sign-outline',
      tone: 'error',
      title: NO_ROUTE_MESSAGE,
      message: 'Move a pin, or choose other places.',
      action,
    };

  const { start, end } = entries;
  if (start.location && end.location) return { icon: 'loading', title: 'Finding your route' };
  if (start.location || end.location) {
    return {
      icon: 'location-outline',
      title: `Now set the ${start.location ? 'end' : 'start'}`,
      message: 'Touch and hold the map again.',
    };
  }
  return {
    icon: 'navigate-outline',
    title: 'Where will you be at lunch?',
    message: 'Pick two places, or touch and hold the map, to see your clock along the road.',
    action,
  };
}

/** The empty, loading and failed states of a map without a route. */
export function NoRouteSheet(props: NoRouteSheetProps): ReactElement {
  return (
    <MapSheet
      contentName="route details"
      header={null}
      topInset={props.topInset}
      restingFraction={MAX_RESTING_FRACTION}
      fitsContent
      onHeightChange={props.onHeightChange}
    >
      <StatusView {...getStatusProps(props)} />
    </MapSheet>
  );
}
