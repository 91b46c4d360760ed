import { ChangePinScreen } from '../../screens/ChangePinScreen';
import { ClosedDaysScreen } from '../../screens/ClosedDaysScreen';
import { ItemEditorScreen } from '../../screens/ItemEditorScreen';
import { ItemsScreen } from '../../screens/ItemsScreen';
import { LocationsScreen } from '../../screens/LocationsScreen';
import { QrLabelScreen } from '../../screens/QrLabelScreen';
import { StaffScreen } from '../../screens/StaffScreen';

export const settingsRoutes = {
  admin: {
    Items: ItemsScreen,
    ItemEditor: ItemEditorScreen,
    QrLabel: QrLabelScreen,
    Locations: LocationsScreen,
    Staff: StaffScreen,
    ClosedDays: ClosedDaysScreen,
    ChangePin: ChangePinScreen,
  },
};
