import { JoinWorkspaceScreen } from '../../screens/JoinWorkspaceScreen';
import { SyncScreen } from '../../screens/SyncScreen';

export const syncRoutes = {
  firstLaunch: { JoinWorkspace: JoinWorkspaceScreen },
  admin: { Sync: SyncScreen, JoinWorkspace: JoinWorkspaceScreen },
  child: { JoinWorkspace: JoinWorkspaceScreen },
};
