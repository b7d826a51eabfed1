import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { HomeScreen } from '../screens/home/HomeScreen';
import { JournalScreen } from '../screens/journal/JournalScreen';
import { PathsScreen } from '../screens/paths/PathsScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { ThoughtsScreen } from '../screens/thoughts/ThoughtsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

/** The tab bar covers the bottom safe area, so its screens have no bottom inset. */
function TabScreenInsets({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      {children}
    </SafeAreaInsetsContext>
  );
}

export function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({ children }) => (
        <TabScreenInsets>{children}</TabScreenInsets>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Paths" component={PathsScreen} />
      <Tab.Screen name="Thoughts" component={ThoughtsScreen} />
      <Tab.Screen name="Journal" component={JournalScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  );
}
