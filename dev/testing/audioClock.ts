import type { BaseAudioContext } from 'react-native-audio-api';

/** Makes an offline context's clock, which stands at 0 until it renders, follow Jest's timers. */
export function startAudioClock(context: BaseAudioContext): void {
  const startTimeMs = Date.now();
  Object.defineProperty(context, 'currentTime', {
    configurable: true,
    get: () => (Date.now() - startTimeMs) / 1000,
  });
}
