import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import { captureSupport } from '@/modules/capture-support';

import type { CaptureListener, CaptureOptions, Microphone } from '../Microphone';
import type { AudioSession } from './AudioSession';
import { isExternalInputInUse, selectBuiltInInput } from './inputDevices';
import {
  requestNotificationPermission,
  showRecordingNotification,
  type RecordingNotification,
} from './recordingNotification';

const PREFERRED_SAMPLE_RATE = 48000;
const BLOCK_FRAME_COUNT = 2048;
/** About four times a second, from the capture callback: Android stops timers while locked. */
const BLOCKS_PER_INPUT_CHECK = 6;

/** The library's Android resampler adds false tones, so Android captures at the phone's rate. */
function getCaptureSampleRate(): number {
  return Platform.OS === 'android'
    ? AudioManager.getDevicePreferredSampleRate()
    : PREFERRED_SAMPLE_RATE;
}

function assertSuccess(result: { status: string; message?: string }, operation: string): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder.${operation} failed: ${result.message}`);
  }
}

/** For a step whose failure must not end or hold up the capture. */
function ignoreError(): void {}

export class DeviceMicrophone implements Microphone {
  private recorder: AudioRecorder | null = null;
  private releaseSession: (() => Promise<void>) | null = null;
  private notification: RecordingNotification | null = null;
  private isStereoSelected = false;

  constructor(private readonly session: AudioSession) {}

  async hasPermission(): Promise<boolean> {
    return (await getRecordingPermissionsAsync()).granted;
  }

  async requestPermission(): Promise<boolean> {
    return (await requestRecordingPermissionsAsync()).granted;
  }

  async isOverriddenByExternalInput(): Promise<boolean> {
    return Platform.OS === 'android' && (await isExternalInputInUse());
  }

  prepareBackgroundCapture(): Promise<void> {
    return requestNotificationPermission().catch(ignoreError);
  }

  async start(
    { channelCount, continuesInBackground }: CaptureOptions,
    listener: CaptureListener,
  ): Promise<void> {
    this.releaseSession = await this.session.acquire(
      channelCount === 2 ? 'stereo-capture' : 'mono-capture',
      () => listener.onFailure('interrupted'),
    );
    await selectBuiltInInput();
    this.isStereoSelected = channelCount === 2;
    // After a failure the two channels are identical, which the caller detects as mono.
    if (this.isStereoSelected) await captureSupport?.selectStereoInput().catch(ignoreError);
    if (continuesInBackground) {
      this.notification = await showRecordingNotification((control) =>
        listener.onControl?.(control),
      );
    }
    const startedWithExternalInput = await this.isOverriddenByExternalInput();
    const checkInput = async (): Promise<void> => {
      const hasChanged = (await isExternalInputInUse()) !== startedWithExternalInput;
      if (hasChanged) listener.onFailure('input-changed');
    };

    const recorder = (this.recorder ??= new AudioRecorder());
    let blockCount = 0;
    recorder.onError(() => listener.onFailure('error'));
    const callbackResult = recorder.onAudioReady(
      { sampleRate: getCaptureSampleRate(), bufferLength: BLOCK_FRAME_COUNT, channelCount },
      ({ buffer }) => {
        const channels = Array.from({ length: buffer.numberOfChannels }, (_, channelIndex) =>
          buffer.getChannelData(channelIndex),
        );
        listener.onBlock({ channels, sampleRate: buffer.sampleRate });
        if (++blockCount % BLOCKS_PER_INPUT_CHECK === 0) checkInput().catch(ignoreError);
      },
    );
    assertSuccess(callbackResult, 'onAudioReady');
    assertSuccess(await recorder.start(), 'start');
  }

  async stop(onDrained?: () => Promise<void>): Promise<void> {
    try {
      // An error result only means that the recorder was not running.
      await this.recorder?.stop().catch(ignoreError);
      // stop() flushes a last block through another thread's queue. One more native round trip
      // lets it arrive without a timer, which a locked Android phone would not run.
      await AudioManager.getDevicesInfo().catch(ignoreError);
      await onDrained?.();
    } finally {
      this.recorder?.clearOnAudioReady();
      this.recorder?.clearOnError();
      await this.notification?.hide().catch(ignoreError);
      this.notification = null;
      if (this.isStereoSelected) await captureSupport?.resetInput().catch(ignoreError);
      await this.releaseSession?.();
      this.releaseSession = null;
    }
  }

  isPaused(): boolean {
    return this.recorder?.isPaused() ?? false;
  }

  resume(): void {
    this.recorder?.resume();
    this.notification?.showResumed().catch(ignoreError);
  }
}
