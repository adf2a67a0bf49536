import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import { PHONE_SPEAKER_ROUTE, type AudioRoute, type OutputRoute } from '../AudioRoute';

/** Android emits no route change event. Sound moves to the speaker for at most this long. */
const POLL_INTERVAL_MS = 250;

const WIRED: OutputRoute = { name: 'Wired headphones', isHeadphones: true };
const USB: OutputRoute = { name: 'USB audio', isHeadphones: true };
const BLUETOOTH: OutputRoute = { name: 'Bluetooth', isHeadphones: true };

/** Keys are AVAudioSession port types, then Android device types as the library names them. */
const ROUTES_BY_CATEGORY: Record<string, OutputRoute> = {
  Headphones: WIRED,
  USBAudio: USB,
  BluetoothA2DPOutput: BLUETOOTH,
  BluetoothHFP: BLUETOOTH,
  BluetoothLE: BLUETOOTH,
  LineOut: { name: 'Line out', isHeadphones: false },
  HDMIOutput: { name: 'HDMI', isHeadphones: false },
  AirPlay: { name: 'AirPlay', isHeadphones: false },
  'Wired Headset': WIRED,
  'Wired Headphones': WIRED,
  'Other (11)': USB,
  'Other (22)': USB,
  'Bluetooth A2DP': BLUETOOTH,
  'Other (26)': BLUETOOTH,
};

async function readRoute(): Promise<OutputRoute> {
  const devices = await AudioManager.getDevicesInfo();
  // Android lists no current output, but sends media to an external one whenever it is connected.
  const outputs = Platform.OS === 'ios' ? devices.currentOutputs : devices.availableOutputs;
  const routes = outputs.map(({ category }) => ROUTES_BY_CATEGORY[category]);
  return routes.find((route) => route !== undefined) ?? PHONE_SPEAKER_ROUTE;
}

export const deviceAudioRoute: AudioRoute = {
  subscribe(listener) {
    let reportedRoute: OutputRoute | null = null;
    let isSubscribed = true;
    async function poll(): Promise<void> {
      const route = await readRoute().catch(() => PHONE_SPEAKER_ROUTE);
      if (!isSubscribed || route === reportedRoute) return;
      reportedRoute = route;
      listener(route);
    }
    void poll();
    const timer = setInterval(() => void poll(), POLL_INTERVAL_MS);
    return () => {
      isSubscribed = false;
      clearInterval(timer);
    };
  },
};
