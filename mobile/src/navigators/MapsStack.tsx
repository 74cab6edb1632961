import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { DistanceScreen } from '@/screens/calculate/distance/DistanceScreen';
import { BusinessDetailScreen } from '@/screens/maps/business/BusinessDetailScreen';
import { MapsHomeScreen } from '@/screens/maps/MapsHomeScreen';
import type { MapsParamList } from '@/screens/maps/paramList';

import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<MapsParamList>();

export function MapsStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="MapsHome" component={MapsHomeScreen} />
      <Stack.Screen name="BusinessDetail" component={BusinessDetailScreen} />
      <Stack.Screen name="Distance" component={DistanceScreen} />
    </Stack.Navigator>
  );
}
