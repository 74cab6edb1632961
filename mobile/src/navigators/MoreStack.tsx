import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/screens/more/AboutScreen';
import { BlogScreen } from '@/screens/more/blog/BlogScreen';
import { GuideScreen } from '@/screens/more/blog/GuideScreen';
import { CalculatorListScreen } from '@/screens/more/calculators/CalculatorListScreen';
import { CostSplitScreen } from '@/screens/more/calculators/CostSplitScreen';
import { FillUpScreen } from '@/screens/more/calculators/FillUpScreen';
import { LeaveByScreen } from '@/screens/more/calculators/LeaveByScreen';
import { ContactScreen } from '@/screens/more/mail/ContactScreen';
import { FeedbackScreen } from '@/screens/more/mail/FeedbackScreen';
import { MoreMenuScreen } from '@/screens/more/MoreMenuScreen';
import type { MoreParamList } from '@/screens/more/paramList';
import { SettingsScreen } from '@/screens/more/SettingsScreen';

import { useStackOptions } from './useStackOptions';

const Stack = createNativeStackNavigator<MoreParamList>();

export function MoreStack(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="MoreMenu" component={MoreMenuScreen} />
      <Stack.Screen name="CalculatorList" component={CalculatorListScreen} />
      <Stack.Screen name="LeaveBy" component={LeaveByScreen} />
      <Stack.Screen name="FillUp" component={FillUpScreen} />
      <Stack.Screen name="CostSplit" component={CostSplitScreen} />
      <Stack.Screen name="Blog" component={BlogScreen} />
      <Stack.Screen name="Guide" component={GuideScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="Contact" component={ContactScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
