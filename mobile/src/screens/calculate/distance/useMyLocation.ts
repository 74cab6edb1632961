import { useEffect, useEffectEvent, useState } from 'react';

import {
  type AddressEntries,
  type AddressEntry,
  createEndpoint,
  EARLIER_LOCATION_LABEL,
  ENDPOINT_NAMES,
  type EndpointName,
  MY_LOCATION_LABEL,
} from '@/domain/addresses';
import { useAppSelector } from '@/hooks/useAppStore';
import { type LocationFix, useLocationFix } from '@/hooks/useLocationFix';
import { MAX_POSITION_AGE_MS } from '@/services/location';
import { selectNow } from '@/store/deviceSlice';

/** Puts a fix in the start field as "My location", and renames it once it is out of date. */
export function useMyLocation(
  entries: AddressEntries,
  replaceEntry: (name: EndpointName, entry: AddressEntry) => void,
): LocationFix {
  const [expiresAt, setExpiresAt] = useState(Infinity);
  const isExpired = useAppSelector((state) => selectNow(state) > expiresAt);

  const renameFix = useEffectEvent(() => {
    for (const name of ENDPOINT_NAMES) {
      const { location } = entries[name];
      if (location?.label === MY_LOCATION_LABEL) {
        replaceEntry(name, createEndpoint(EARLIER_LOCATION_LABEL, location.coordinate));
      }
    }
  });
  useEffect(() => {
    if (isExpired) renameFix();
  }, [isExpired]);

  return useLocationFix((coordinate) => {
    setExpiresAt(Date.now() + MAX_POSITION_AGE_MS);
    replaceEntry('start', createEndpoint(MY_LOCATION_LABEL, coordinate));
  });
}
