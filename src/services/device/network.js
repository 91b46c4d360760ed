import NetInfo from '@react-native-community/netinfo';

// The sync server can be on a LAN without internet access, so only the connection matters.
// This also stops NetInfo's periodic requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` with the current state and on each change. Unknown is online. */
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
