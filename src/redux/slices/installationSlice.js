import { createSlice } from '@reduxjs/toolkit';

export const installationSlice = createSlice({
  name: 'installation',
  initialState: { deviceId: null, role: null },
  reducers: {
    deviceIdCreated(state, { payload: deviceId }) {
      state.deviceId = deviceId;
    },
    roleChanged(state, { payload: role }) {
      state.role = role;
    },
  },
  selectors: {
    selectDeviceId: (state) => state.deviceId,
    selectRole: (state) => state.role,
  },
});

export const { deviceIdCreated, roleChanged } = installationSlice.actions;
export const { selectDeviceId, selectRole } = installationSlice.selectors;
