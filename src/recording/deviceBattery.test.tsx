import { BatteryState, getPowerStateAsync } from 'expo-battery';

import { deviceBattery } from './deviceBattery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getPowerStateAsync: jest.fn(),
}));

test.each([
  [0.1, BatteryState.UNPLUGGED, 0.1],
  [0.1, BatteryState.CHARGING, null],
  [-1, BatteryState.UNPLUGGED, null],
])('level %d in state %i reads %p', async (batteryLevel, batteryState, expectedLevel) => {
  jest.mocked(getPowerStateAsync).mockResolvedValue({ batteryLevel, batteryState });
  expect(await deviceBattery.getUnpluggedLevel()).toBe(expectedLevel);
});
