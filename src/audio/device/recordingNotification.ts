import { Platform } from 'react-native';
import { AudioManager, RecordingNotificationManager } from 'react-native-audio-api';

import type { CaptureControl } from '../Microphone';

export type RecordingNotification = {
  showResumed: () => Promise<void>;
  hide: () => Promise<void>;
};

const CONTROLS_BY_EVENT = [
  ['recordingNotificationPause', 'pause'],
  ['recordingNotificationResume', 'resume'],
  ['recordingNotificationStop', 'stop'],
] as const;

/** A refusal only hides the notification; the foreground service runs all the same. */
export async function requestNotificationPermission(): Promise<void> {
  if (Platform.OS === 'android') await AudioManager.requestNotificationPermissions();
}

/**
 * Starts Android's microphone foreground service, which needs the app in the foreground. The
 * buttons act on the recorder natively and are reported afterwards. Null on iOS, which needs none.
 */
export async function showRecordingNotification(
  onControl: (control: CaptureControl) => void,
): Promise<RecordingNotification | null> {
  if (Platform.OS !== 'android') return null;
  await RecordingNotificationManager.show({
    title: 'Howlscout is recording',
    contentText: 'Tap to return to your take.',
    deepLinkUri: 'howlscout://record',
    showStopAction: true,
    usesChronometer: true,
  });
  const subscriptions = CONTROLS_BY_EVENT.map(([eventName, control]) =>
    RecordingNotificationManager.addEventListener(eventName, () => onControl(control)),
  );
  return {
    showResumed: () => RecordingNotificationManager.show({ paused: false }),
    hide: () => {
      subscriptions.forEach((subscription) => subscription.remove());
      return RecordingNotificationManager.hide();
    },
  };
}
