import { BackupScreen } from '../../screens/BackupScreen';
import { ForgotPinScreen } from '../../screens/ForgotPinScreen';
import { RestoreScreen } from '../../screens/RestoreScreen';

export const backupRoutes = {
  parent: { ForgotPin: ForgotPinScreen },
  admin: { Backup: BackupScreen, Restore: RestoreScreen },
  child: { Backup: BackupScreen },
};
