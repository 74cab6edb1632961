import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { type Resolver, useForm, type UseFormReturn } from 'react-hook-form';

import { type AddressEntries, ENDPOINT_NAMES, validateAddress } from '@/domain/addresses';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { addressesPrefilled, selectPrefilledEntries, selectSavedEntries } from '@/store/routeSlice';

const resolveAddressErrors: Resolver<AddressEntries> = (entries) => {
  const errors = ENDPOINT_NAMES.map(
    (name) => [name, validateAddress(entries[name].text)] as const,
  ).filter(([, error]) => error);
  if (errors.length === 0) return { values: entries, errors: {} };
  return { values: {}, errors: Object.fromEntries(errors) };
};

/** The two address fields, filled from the saved addresses, "Directions" or the map's pins. */
export function useAddressForm(): UseFormReturn<AddressEntries> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const savedEntries = useAppSelector(selectSavedEntries);
  const prefilledEntries = useAppSelector(selectPrefilledEntries);
  const initialEntriesRef = useRef(savedEntries);
  const form = useForm<AddressEntries>({
    defaultValues: { ...savedEntries, ...prefilledEntries },
    resolver: resolveAddressErrors,
  });
  const { reset } = form;

  // A prefill serves one visit.
  useEffect(() => {
    dispatch(addressesPrefilled({}));
  }, [dispatch]);

  // The map can change the route while this screen waits in the other tab.
  useEffect(() => {
    if (savedEntries !== initialEntriesRef.current && !navigation.isFocused()) reset(savedEntries);
  }, [savedEntries, navigation, reset]);

  return form;
}
