import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { AdminAccessContext, useAdminAccessState } from '../hooks/useAdminAccess';
import { useClockUpdates } from '../hooks/useClockUpdates';
import { useTheme } from '../hooks/useTheme';
import { selectRole } from '../redux/slices/installationSlice';
import { selectHasPin } from '../redux/slices/secretsSlice';
import { MissingPinScreen } from '../screens/MissingPinScreen';
import { ChildStack, FirstLaunchStack, ParentStack } from './RoleStacks';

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
        {role === null && <FirstLaunchStack />}
        {role === 'parent' && (hasPin ? <ParentStack /> : <MissingPinScreen />)}
        {role === 'child' && <ChildStack />}
      </NavigationContainer>
    </AdminAccessContext>
  );
}
