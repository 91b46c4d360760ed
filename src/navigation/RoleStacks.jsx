import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AdminGuard } from '../components/pin/AdminGuard';
import { useAdminAccess } from '../hooks/useAdminAccess';
import { BackupScreen } from '../screens/BackupScreen';
import { ChangePinScreen } from '../screens/ChangePinScreen';
import { ClosedDaysScreen } from '../screens/ClosedDaysScreen';
import { DayDetailScreen } from '../screens/DayDetailScreen';
import { ExportCsvScreen } from '../screens/ExportCsvScreen';
import { ForgotPinScreen } from '../screens/ForgotPinScreen';
import { ItemEditorScreen } from '../screens/ItemEditorScreen';
import { ItemsScreen } from '../screens/ItemsScreen';
import { JoinWorkspaceScreen } from '../screens/JoinWorkspaceScreen';
import { LocationsScreen } from '../screens/LocationsScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { PinSetupScreen } from '../screens/PinSetupScreen';
import { QrLabelScreen } from '../screens/QrLabelScreen';
import { ReadCodeScreen } from '../screens/ReadCodeScreen';
import { RegisterCompletionScreen } from '../screens/RegisterCompletionScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { ScannerScreen } from '../screens/ScannerScreen';
import { StaffScreen } from '../screens/StaffScreen';
import { SyncScreen } from '../screens/SyncScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { ChildTabs, ParentTabs } from './RoleTabs';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { headerShown: false };

// Today stays attached and laid out under the scanner, so it returns exactly as it was left.
const OVERLAY_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: 200,
};

const renderAdminGuard = ({ children }) => <AdminGuard>{children}</AdminGuard>;

export function FirstLaunchStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="PinSetup" component={PinSetupScreen} />
      <Stack.Screen name="JoinWorkspace" component={JoinWorkspaceScreen} />
      <Stack.Screen name="ReadCode" component={ReadCodeScreen} />
    </Stack.Navigator>
  );
}

export function ParentStack() {
  // These screens link to Staff, so returning to one of them is leaving Settings.
  const lockListeners = { focus: useAdminAccess().lockSettings };
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="Scanner" component={ScannerScreen} options={OVERLAY_OPTIONS} />
      <Stack.Screen
        name="RegisterCompletion"
        component={RegisterCompletionScreen}
        listeners={lockListeners}
      />
      <Stack.Screen name="NoteEditor" component={NoteEditorScreen} listeners={lockListeners} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="ForgotPin" component={ForgotPinScreen} />
      <Stack.Screen name="ReadCode" component={ReadCodeScreen} />
      <Stack.Group screenLayout={renderAdminGuard}>
        <Stack.Screen name="Items" component={ItemsScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="QrLabel" component={QrLabelScreen} />
        <Stack.Screen name="Staff" component={StaffScreen} />
        <Stack.Screen name="Locations" component={LocationsScreen} />
        <Stack.Screen name="ClosedDays" component={ClosedDaysScreen} />
        <Stack.Screen name="ChangePin" component={ChangePinScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
        <Stack.Screen name="ExportCsv" component={ExportCsvScreen} />
        <Stack.Screen name="Sync" component={SyncScreen} />
        <Stack.Screen name="JoinWorkspace" component={JoinWorkspaceScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

export function ChildStack() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={ChildTabs} />
      <Stack.Screen name="DayDetail" component={DayDetailScreen} />
      <Stack.Screen name="JoinWorkspace" component={JoinWorkspaceScreen} />
      <Stack.Screen name="ReadCode" component={ReadCodeScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
    </Stack.Navigator>
  );
}
