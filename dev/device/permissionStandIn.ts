import type { PermissionService } from '@/services';

import type { PermissionKey } from './deviceState';
import type { SimulatedDevice } from './simulatedDevice';

export function createPermissionStandIn(
  device: SimulatedDevice,
  key: PermissionKey,
): PermissionService {
  return {
    getPermission: async () => device.getState()[key],
    async requestPermission() {
      const state = device.getState();
      if (state[key] === 'undetermined') device.setState({ [key]: state.promptAnswer });
      return device.getState()[key];
    },
  };
}
