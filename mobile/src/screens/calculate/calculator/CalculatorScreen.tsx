import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Page } from '@/components/Page';
import { Row } from '@/components/Row';
import { useAppDispatch } from '@/hooks/useAppStore';
import type { TabStackScreenProps } from '@/screens/tabParamList';
import { pinDeparture, startNewTrip } from '@/store/tripThunks';
import { spacing, useReducedMotion } from '@/theme';

import type { CalculateParamList } from '../paramList';
import { ChartIncrementCard } from './ChartIncrementCard';
import { DistanceCard } from './DistanceCard';
import { FuelCard } from './FuelCard';
import { LiveArrival } from './LiveArrival';
import { NewTripButton } from './NewTripButton';
import { ScheduleCard } from './ScheduleCard';
import { SpeedCard } from './SpeedCard';
import { StopsCard } from './StopsCard';
import { UnitToggle } from './UnitToggle';
import { useFieldScroller } from './useFieldScroller';
import { useTripForm } from './useTripForm';

export function CalculatorScreen({
  navigation,
  route,
}: TabStackScreenProps<CalculateParamList, 'Calculator'>): ReactElement {
  const dispatch = useAppDispatch();
  const isMotionReduced = useReducedMotion();
  const scroller = useFieldScroller();
  const { attachScrollView, attachContent, scrollToField } = scroller;
  const editedArrival = route.params?.editedArrival;
  const { messages, submit, resetSubmission } = useTripForm({
    onValid: showResults,
    onInvalid: (field) => scrollToField(field, !isMotionReduced),
  });

  useEffect(() => {
    if (editedArrival !== undefined) scrollToField('stopCount', false);
  }, [editedArrival, scrollToField]);

  function showResults(): void {
    Keyboard.dismiss();
    dispatch(pinDeparture());
    navigation.setParams({ editedArrival: undefined });
    navigation.navigate('Results', { editedArrival });
  }

  function clearTrip(): void {
    resetSubmission();
    dispatch(startNewTrip());
    navigation.setParams({ editedArrival: undefined });
    scrollToField('distance', false);
  }

  return (
    <Page
      title="Plan a trip"
      action={<UnitToggle quantity="distance" />}
      scrollRef={attachScrollView}
      footer={
        <Row>
          <LiveArrival />
          <Button label="Calculate" onPress={submit} style={styles.calculate} />
        </Row>
      }
    >
      <View ref={attachContent} collapsable={false} style={styles.cards}>
        <DistanceCard scroller={scroller} error={messages.distance} />
        <SpeedCard scroller={scroller} error={messages.speed} />
        <ScheduleCard />
        <StopsCard scroller={scroller} {...messages} />
        <FuelCard scroller={scroller} error={messages.fuelEconomy} />
        <ChartIncrementCard scroller={scroller} error={messages.chartIncrement} />
        <NewTripButton onConfirm={clearTrip} />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  calculate: { paddingHorizontal: spacing.xl },
});
