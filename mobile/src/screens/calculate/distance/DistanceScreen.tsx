import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { Keyboard, type ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { type RouteEstimate, toTripRoute } from '@/domain/route';
import { useAppDispatch } from '@/hooks/useAppStore';
import { LocationFailureBanner } from '@/screens/LocationFailureBanner';
import { RouteFailureBanner } from '@/screens/RouteFailureBanner';
import type { TabParamList } from '@/screens/tabParamList';
import { routeApplied } from '@/store/tripSlice';
import { spacing, useReducedMotion } from '@/theme';

import { AddressField } from './AddressField';
import { DistanceSign } from './DistanceSign';
import { useDistanceEstimate } from './useDistanceEstimate';
import { UnitToggle } from '../calculator/UnitToggle';

/** Registered in both the Calculate and the Maps stack, so that Back returns where the user was. */
export function DistanceScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const startInputRef = useRef<TextInput>(null);
  const endInputRef = useRef<TextInput>(null);
  const { entries, messages, status, route, locationFix, setText, swapEntries, submit } =
    useDistanceEstimate();

  function estimateDistance(): void {
    Keyboard.dismiss();
    submit();
  }

  function applyRoute(appliedRoute: RouteEstimate): void {
    dispatch(routeApplied(toTripRoute(appliedRoute)));
    navigation.goBack();
    navigation.navigate('Calculate', { screen: 'Calculator', pop: true });
  }

  function showRouteMap(): void {
    navigation.navigate('Maps', { screen: 'MapsHome', params: { pane: 'route' }, pop: true });
  }

  function revealOutcome(): void {
    scrollRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  return (
    <Page
      title="Find distance"
      onBack={() => navigation.goBack()}
      action={<UnitToggle quantity="distance" />}
      scrollRef={scrollRef}
      footer={
        route ? (
          <Button
            label="Use this distance"
            disabled={route.distanceMeters === 0}
            onPress={() => applyRoute(route)}
          />
        ) : (
          <Button label="Estimate" busy={status === 'pending'} onPress={estimateDistance} />
        )
      }
    >
      <Card variant="form">
        <AddressField
          name="start"
          entry={entries.start}
          error={messages.start}
          inputRef={startInputRef}
          accessory={
            <Button
              variant="link"
              icon="locate-outline"
              label="Use my location"
              busy={locationFix.isLocating}
              onPress={locationFix.request}
            />
          }
          onChangeText={(text) => setText('start', text)}
          onSubmit={() => endInputRef.current?.focus()}
        />
        {locationFix.failure && (
          <LocationFailureBanner failure={locationFix.failure} onRetry={locationFix.request} />
        )}
        <AddressField
          name="end"
          entry={entries.end}
          error={messages.end}
          inputRef={endInputRef}
          accessory={
            <Button variant="link" icon="swap-vertical" label="Swap" onPress={swapEntries} />
          }
          onChangeText={(text) => setText('end', text)}
          onSubmit={estimateDistance}
        />
      </Card>
      {(status === 'offline' || status === 'noRoute') && (
        <View onLayout={revealOutcome}>
          <RouteFailureBanner failure={status} onRetry={estimateDistance} />
        </View>
      )}
      {route && (
        <View onLayout={revealOutcome} style={styles.result}>
          <DistanceSign route={route} />
          <Button
            variant="secondary"
            icon="map-outline"
            label="Show route map"
            onPress={showRouteMap}
          />
        </View>
      )}
      {!route && status !== 'offline' && (
        <AppText variant="hint" color="hint" style={styles.tip}>
          Many towns share a name. Add the state or country to get the right one, as in “Portland,
          Maine”.
        </AppText>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
  tip: { paddingHorizontal: spacing.lg },
});
