import { type ReactElement, useRef } from 'react';

import { CameraButtons } from '@/components/map/CameraButtons';
import { InteractiveMap, type InteractiveMapHandle } from '@/components/map/InteractiveMap';
import { useServices } from '@/services/services';

import type { MapPaneProps } from '../mapPaneProps';

export function NearbyPane({ topInset }: MapPaneProps): ReactElement {
  const { MapView } = useServices();
  const mapRef = useRef<InteractiveMapHandle>(null);
  const insets = { top: topInset, bottom: 0 };
  return (
    <>
      <InteractiveMap ref={mapRef} MapView={MapView} insets={insets} pins={[]} />
      <CameraButtons mapRef={mapRef} insets={insets} />
    </>
  );
}
