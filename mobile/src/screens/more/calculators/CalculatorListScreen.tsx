import type { ReactElement } from 'react';

import { Page } from '@/components/Page';

import type { MoreScreenProps } from '../screenProps';
import { TopicCard } from '../TopicCard';

export function CalculatorListScreen({
  navigation,
}: MoreScreenProps<'CalculatorList'>): ReactElement {
  return (
    <Page title="More calculators" onBack={() => navigation.goBack()}>
      <TopicCard
        icon="alarm-outline"
        title="When to leave"
        summary="Work back from the time you need to be there."
        onPress={() => navigation.navigate('LeaveBy')}
      />
      <TopicCard
        icon="water-outline"
        title="Fill-up economy"
        summary="See what your car really gets from one tank."
        onPress={() => navigation.navigate('FillUp')}
      />
      <TopicCard
        icon="people-outline"
        title="Split the cost"
        summary="Share fuel, tolls and parking, to the cent."
        onPress={() => navigation.navigate('CostSplit')}
      />
    </Page>
  );
}
