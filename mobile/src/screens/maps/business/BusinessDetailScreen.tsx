import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { toPhoneUrl } from '@/domain/businessLinks';
import { getCategoryLabel } from '@/domain/placeText';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useLookup } from '@/hooks/useLookup';
import { RouteFailureBanner } from '@/screens/RouteFailureBanner';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { useServices } from '@/services/services';
import { directionsRequested } from '@/store/routeSlice';
import { spacing } from '@/theme';

import { MapDataCredit } from '../MapDataCredit';
import type { MapsParamList } from '../paramList';
import { BusinessSummary } from './BusinessSummary';
import { ContactList } from './ContactList';
import { OpeningHoursCard } from './OpeningHoursCard';
import { PhotoStrip } from './PhotoStrip';
import { PlaceMap } from './PlaceMap';
import { usePhoneDialer } from './usePhoneDialer';

/** Shows the place's map data at once, and adds the matching business's details when they arrive. */
export function BusinessDetailScreen({
  navigation,
  route,
}: TabStackScreenProps<MapsParamList, 'BusinessDetail'>): ReactElement {
  const { place, originLabel } = route.params;
  const dispatch = useAppDispatch();
  const { geo } = useServices();
  const dialPhone = usePhoneDialer();
  const lookup = useLookup(
    useCallback((signal: AbortSignal) => geo.findBusiness(place, signal), [geo, place]),
  );
  const business = lookup.value ?? undefined;
  const phone = business?.phone || place.phone;
  const phoneUrl = toPhoneUrl(phone ?? '');
  const callBusiness = phoneUrl ? () => dialPhone(phoneUrl) : undefined;

  function openDirections(): void {
    dispatch(directionsRequested(place));
    navigation.navigate('Distance');
  }

  return (
    <Page
      title={getCategoryLabel(place.category)}
      onBack={() => navigation.goBack()}
      footer={
        <Row spread style={styles.actions}>
          {callBusiness && (
            <Button
              variant="secondary"
              icon="call-outline"
              label="Call"
              onPress={callBusiness}
              style={styles.action}
            />
          )}
          <Button
            icon="navigate-outline"
            label="Directions"
            onPress={openDirections}
            style={styles.action}
          />
        </Row>
      }
    >
      <BusinessSummary
        place={place}
        originLabel={originLabel}
        business={business}
        isLoading={lookup.status === 'loading'}
      />
      {lookup.status === 'failed' && (
        <RouteFailureBanner failure="offline" onRetry={lookup.retry} />
      )}
      {business && <PhotoStrip businessName={place.name} urls={business.photos} />}
      <ContactList place={place} business={business} phone={phone} onCall={callBusiness} />
      <OpeningHoursCard openingHours={business?.openingHours ?? ''} />
      <PlaceMap place={place} />
      {lookup.value === null && (
        <AppText variant="hint" color="hint" centered>
          No reviews or opening hours are listed for this place.
        </AppText>
      )}
      <MapDataCredit />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { rowGap: spacing.sm },
  action: { flexGrow: 1 },
});
