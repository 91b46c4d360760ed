import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { AdminGuard } from '../components/pin/AdminGuard';
import { useAdminAccess } from '../hooks/useAdminAccess';
import { BoardScreen } from '../screens/BoardScreen';
import { CalendarScreen } from '../screens/CalendarScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;
const renderAdminGuard = ({ children }) => <AdminGuard isTab>{children}</AdminGuard>;

export function ParentTabs() {
  const { lockSettings } = useAdminAccess();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tab.Screen name="Today" component={TodayScreen} listeners={{ focus: lockSettings }} />
      <Tab.Screen name="Calendar" component={CalendarScreen} listeners={{ focus: lockSettings }} />
      <Tab.Screen name="Settings" component={SettingsScreen} layout={renderAdminGuard} />
    </Tab.Navigator>
  );
}

export function ChildTabs() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tab.Screen name="Board" component={BoardScreen} />
      <Tab.Screen name="Calendar" component={CalendarScreen} />
    </Tab.Navigator>
  );
}
