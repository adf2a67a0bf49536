import { BatteryState, getPowerStateAsync } from 'expo-battery';

import type { Battery } from './Battery';

export const deviceBattery: Battery = {
  async getUnpluggedLevel() {
    const { batteryLevel, batteryState } = await getPowerStateAsync();
    // An unknown level is reported as -1.
    return batteryState === BatteryState.UNPLUGGED && batteryLevel >= 0 ? batteryLevel : null;
  },
};
