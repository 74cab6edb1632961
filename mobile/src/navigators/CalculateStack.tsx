import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { CalculatorScreen } from '@/screens/calculate/calculator/CalculatorScreen';
import { ChartScreen } from '@/screens/calculate/chart/ChartScreen';
import { DistanceScreen } from '@/screens/calculate/distance/DistanceScreen';
import type { CalculateParamList } from '@/screens/calculate/paramList';
import { ResultsScreen } from '@/screens/calculate/results/ResultsScreen';

import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<CalculateParamList>();

export function CalculateStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="Chart" component={ChartScreen} />
      <Stack.Screen name="Distance" component={DistanceScreen} />
    </Stack.Navigator>
  );
}
