import { useWatch } from 'react-hook-form';

import {
  ADDRESS_NOT_FOUND_MESSAGE,
  type AddressEntries,
  type AddressEntry,
  type EndpointName,
  hasSameCoordinates,
  toEndpoints,
} from '@/domain/addresses';
import type { RouteEstimate } from '@/domain/route';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { LocationFix } from '@/hooks/useLocationFix';
import { type RouteRequestStatus, useRouteRequest } from '@/hooks/useRouteRequest';
import { useServices } from '@/services/services';
import { selectRoute } from '@/store/routeSlice';
import { estimateRoute } from '@/store/routeThunks';

import { useAddressForm } from './useAddressForm';
import { useMyLocation } from './useMyLocation';

interface DistanceEstimate {
  entries: AddressEntries;
  messages: Record<EndpointName, string | undefined>;
  status: RouteRequestStatus;
  /** The route between the two fields as they are now. */
  route: RouteEstimate | null;
  locationFix: LocationFix;
  setText: (name: EndpointName, text: string) => void;
  swapEntries: () => void;
  submit: () => void;
}

export function useDistanceEstimate(): DistanceEstimate {
  const dispatch = useAppDispatch();
  const { geo } = useServices();
  const route = useAppSelector(selectRoute);
  const request = useRouteRequest();
  const { control, formState, clearErrors, handleSubmit, setError, setValue } = useAddressForm();
  const [start, end] = useWatch({ control, name: ['start', 'end'] });

  function replaceEntry(name: EndpointName, entry: AddressEntry): void {
    request.cancel();
    clearErrors(name);
    setValue(name, entry);
  }

  const locationFix = useMyLocation({ start, end }, replaceEntry);

  async function geocodeEntry(
    name: EndpointName,
    entry: AddressEntry,
    signal: AbortSignal,
  ): Promise<AddressEntry> {
    if (entry.location) return entry;
    const match = await geo.geocodeAddress(entry.text.trim(), signal);
    if (signal.aborted) return entry;
    if (!match) {
      setError(name, { message: ADDRESS_NOT_FOUND_MESSAGE });
      return entry;
    }
    const { label, ...coordinate } = match;
    const geocodedEntry = { text: entry.text, location: { label, coordinate } };
    setValue(name, geocodedEntry);
    return geocodedEntry;
  }

  function requestEstimate(entries: AddressEntries): void {
    request.start(async (signal) => {
      const [geocodedStart, geocodedEnd] = await Promise.all([
        geocodeEntry('start', entries.start, signal),
        geocodeEntry('end', entries.end, signal),
      ]);
      const endpoints = toEndpoints({ start: geocodedStart, end: geocodedEnd });
      if (endpoints) await dispatch(estimateRoute(endpoints, signal));
    });
  }

  return {
    entries: { start, end },
    messages: { start: formState.errors.start?.message, end: formState.errors.end?.message },
    status: request.status,
    route:
      route && request.status === 'idle' && hasSameCoordinates({ start, end }, route.endpoints)
        ? route
        : null,
    locationFix,
    setText(name, text) {
      if (name === 'start') locationFix.cancel();
      replaceEntry(name, { text, location: null });
    },
    swapEntries() {
      locationFix.cancel();
      replaceEntry('start', end);
      replaceEntry('end', start);
    },
    submit: () => void handleSubmit(requestEstimate)(),
  };
}
