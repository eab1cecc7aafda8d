import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import {
  CalendarCheckIcon,
  ScissorsIcon,
  ShirtIcon,
  SparklesIcon,
  WandSparklesIcon,
  type Icon,
} from '../components/icons';
import { ClosetScreen } from '../screens/closet/ClosetScreen';
import { GlowScreen } from '../screens/glow/GlowScreen';
import { HairStudioScreen } from '../screens/hairStudio/HairStudioScreen';
import { LooksScreen } from '../screens/looks/LooksScreen';
import { RoutineScreen } from '../screens/routine/RoutineScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function createOptions(TabIcon: Icon): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({ color, size }) => <TabIcon color={color} size={size} strokeWidth={1.8} />,
  };
}

export function Tabs(): ReactNode {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={props => <TabBar {...props} />}>
      <Tab.Screen name="Glow" component={GlowScreen} options={createOptions(SparklesIcon)} />
      <Tab.Screen name="Hair" component={HairStudioScreen} options={createOptions(ScissorsIcon)} />
      <Tab.Screen name="Closet" component={ClosetScreen} options={createOptions(ShirtIcon)} />
      <Tab.Screen name="Looks" component={LooksScreen} options={createOptions(WandSparklesIcon)} />
      <Tab.Screen
        name="Routine"
        component={RoutineScreen}
        options={createOptions(CalendarCheckIcon)}
      />
    </Tab.Navigator>
  );
}
