import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useSelector } from 'react-redux';
import { AdminGuard } from '../components/pin/AdminGuard';
import { AdminAccessContext, useAdminAccessState } from '../hooks/useAdminAccess';
import { useClockUpdates } from '../hooks/useClockUpdates';
import { useTheme } from '../hooks/useTheme';
import { selectRole } from '../redux/slices/installationSlice';
import { selectHasPin } from '../redux/slices/secretsSlice';
import { MissingPinScreen } from '../screens/MissingPinScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { PinSetupScreen } from '../screens/PinSetupScreen';
import { RegisterCompletionScreen } from '../screens/RegisterCompletionScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { ChildTabs, ParentTabs } from './RoleTabs';
import { backupRoutes } from './routes/backupRoutes';
import { checklistRoutes } from './routes/checklistRoutes';
import { historyRoutes } from './routes/historyRoutes';
import { settingsRoutes } from './routes/settingsRoutes';
import { syncRoutes } from './routes/syncRoutes';

const Stack = createNativeStackNavigator();

// Today stays attached and laid out under the scanner, so it returns exactly as it was left.
const OVERLAY_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
};

const FEATURE_ROUTES = [checklistRoutes, settingsRoutes, historyRoutes, syncRoutes, backupRoutes];

function renderRoutes(groupName) {
  const routes = FEATURE_ROUTES.flatMap((feature) => Object.entries(feature[groupName] ?? {}));
  return routes.map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

const renderAdminGuard = ({ children }) => <AdminGuard>{children}</AdminGuard>;

function renderScreens(role, hasPin, lockSettings) {
  if (role === null) {
    return (
      <>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="PinSetup" component={PinSetupScreen} />
        {renderRoutes('firstLaunch')}
      </>
    );
  }
  if (role === 'child') {
    return (
      <>
        <Stack.Screen name="Tabs" component={ChildTabs} />
        {renderRoutes('child')}
      </>
    );
  }
  if (!hasPin) return <Stack.Screen name="MissingPin" component={MissingPinScreen} />;
  return (
    <>
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="Scanner" component={ScannerScreen} options={OVERLAY_OPTIONS} />
      <Stack.Screen
        name="RegisterCompletion"
        component={RegisterCompletionScreen}
        listeners={{ focus: lockSettings }}
      />
      <Stack.Screen
        name="NoteEditor"
        component={NoteEditorScreen}
        listeners={{ focus: lockSettings }}
      />
      {renderRoutes('parent')}
      <Stack.Group screenLayout={renderAdminGuard}>{renderRoutes('admin')}</Stack.Group>
    </>
  );
}

export function RootNavigator() {
  const role = useSelector(selectRole);
  const hasPin = useSelector(selectHasPin);
  const adminAccess = useAdminAccessState();
  const { colors, isDark } = useTheme();
  useClockUpdates();

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };

  // The key discards the navigation history when the role changes.
  return (
    <AdminAccessContext value={adminAccess}>
      <NavigationContainer key={role} theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {renderScreens(role, hasPin, adminAccess.lock)}
        </Stack.Navigator>
      </NavigationContainer>
    </AdminAccessContext>
  );
}
