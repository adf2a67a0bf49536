import { Platform } from 'react-native';
import { AudioManager, AudioRecorder, RecordingNotificationManager } from 'react-native-audio-api';

import { captureSupport } from '@/modules/capture-support';

import { DeviceMicrophone } from './DeviceMicrophone';

jest.mock('expo-audio', () => ({}));
jest.mock('@/modules/capture-support', () => ({
  captureSupport:
    jest.requireActual('react-native').Platform.OS === 'ios'
      ? { selectStereoInput: jest.fn(), resetInput: jest.fn() }
      : null,
}));
jest.mock('react-native-audio-api', () => ({
  AudioRecorder: jest.fn(),
  AudioManager: {
    getDevicesInfo: jest.fn(),
    getDevicePreferredSampleRate: () => 44100,
    setInputDevice: jest.fn(),
    requestNotificationPermissions: jest.fn(),
  },
  RecordingNotificationManager: { show: jest.fn(), hide: jest.fn(), addEventListener: jest.fn() },
}));
// No test advances the timers, which a locked Android phone does not run.
jest.useFakeTimers();

const isIos = Platform.OS === 'ios';
const BUILT_IN_INPUT = { id: 'built-in', category: isIos ? 'MicrophoneBuiltIn' : 'Built-in Mic' };
const HEADSET_INPUT = { id: 'headset', category: isIos ? 'MicrophoneWired' : 'Wired Headset' };
const TAKE_OPTIONS = { channelCount: 2, continuesInBackground: true } as const;

function setInput(input: object): void {
  // Android's list of current inputs is always empty.
  const devices = { availableInputs: [BUILT_IN_INPUT, input], currentInputs: isIos ? [input] : [] };
  jest.mocked(AudioManager.getDevicesInfo).mockResolvedValue(devices);
}

/** A microphone over doubles that append each native step to `steps`. */
function createMicrophone() {
  jest.clearAllMocks();
  const steps: string[] = [];
  const logStep = (step: string, result?: unknown) => async () => {
    steps.push(step);
    return result;
  };
  const recorder = {
    onError: jest.fn(),
    onAudioReady: jest.fn(() => ({ status: 'success' })),
    start: jest.fn(logStep('start', { status: 'success' })),
    // The last, shorter block arrives after stop has resolved.
    stop: jest.fn(async () => {
      const devices = await AudioManager.getDevicesInfo();
      jest.mocked(AudioManager.getDevicesInfo).mockImplementationOnce(async () => {
        emitBlock();
        return devices;
      });
    }),
    resume: jest.fn(),
    clearOnAudioReady: jest.fn(logStep('clear callback')),
    clearOnError: jest.fn(),
  };
  function emitBlock(): void {
    const getChannelData = (index: number) => Float32Array.of(index);
    const buffer = { numberOfChannels: 2, sampleRate: 44100, getChannelData };
    recorder.onAudioReady.mock.calls[0][1]({ buffer });
  }
  const notificationListeners = new Map<string, () => void>();
  jest.mocked(AudioRecorder).mockImplementation(() => recorder);
  jest.mocked(AudioManager.setInputDevice).mockImplementation(logStep('select input'));
  captureSupport?.selectStereoInput.mockImplementation(logStep('select stereo'));
  captureSupport?.resetInput.mockImplementation(logStep('reset input'));
  jest.mocked(RecordingNotificationManager.show).mockImplementation(logStep('show notification'));
  jest.mocked(RecordingNotificationManager.hide).mockImplementation(logStep('hide notification'));
  jest
    .mocked(RecordingNotificationManager.addEventListener)
    .mockImplementation((name, callback) => {
      notificationListeners.set(name, callback);
      return { remove: () => notificationListeners.delete(name) };
    });
  setInput(BUILT_IN_INPUT);

  const session = { acquire: jest.fn((use) => logStep(use, logStep('release session'))()) };
  const listener = {
    onBlock: jest.fn(logStep('block')),
    onFailure: jest.fn(),
    onControl: jest.fn(),
  };
  const microphone = new DeviceMicrophone(session);
  return {
    microphone,
    listener,
    recorder,
    session,
    steps,
    logStep,
    emitBlock,
    notificationListeners,
  };
}

test('analysis uses the mono session, no stereo pair and no notification', async () => {
  const { microphone, listener, steps } = createMicrophone();
  await microphone.start({ channelCount: 1 }, listener);
  expect(steps).toEqual(
    isIos ? ['mono-capture', 'select input', 'start'] : ['mono-capture', 'start'],
  );
});

test('a take prepares the platform before the recorder starts', async () => {
  const { microphone, listener, steps } = createMicrophone();
  await microphone.start(TAKE_OPTIONS, listener);
  const platformSteps = isIos ? ['select input', 'select stereo'] : ['show notification'];
  expect(steps).toEqual(['stereo-capture', ...platformSteps, 'start']);
});

test('stopping drains, lets the take finish, and releases the session last', async () => {
  const { microphone, listener, steps, logStep } = createMicrophone();
  await microphone.start(TAKE_OPTIONS, listener);
  steps.length = 0;
  await microphone.stop(logStep('finish take'));
  const platformStep = isIos ? 'reset input' : 'hide notification';
  expect(steps).toEqual([
    'block',
    'finish take',
    'clear callback',
    platformStep,
    'release session',
  ]);
});

test('a recorder that fails to stop still lets the take finish', async () => {
  const { microphone, listener, recorder, steps, logStep } = createMicrophone();
  await microphone.start(TAKE_OPTIONS, listener);
  recorder.stop.mockRejectedValue(new Error('stop failed.'));
  await microphone.stop(logStep('finish take'));
  expect(steps).toEqual(expect.arrayContaining(['finish take', 'release session']));
});

test('iOS asks for 48 kHz and Android for the phone’s own rate', async () => {
  const { microphone, listener, recorder } = createMicrophone();
  await microphone.start(TAKE_OPTIONS, listener);
  const expectedOptions = {
    sampleRate: isIos ? 48000 : 44100,
    bufferLength: 2048,
    channelCount: 2,
  };
  expect(recorder.onAudioReady.mock.calls[0][0]).toEqual(expectedOptions);
});

test('a block carries its channels and the delivered rate', async () => {
  const { microphone, listener, emitBlock } = createMicrophone();
  await microphone.start(TAKE_OPTIONS, listener);
  emitBlock();
  const channels = [Float32Array.of(0), Float32Array.of(1)];
  expect(listener.onBlock).toHaveBeenCalledWith({ channels, sampleRate: 44100 });
});

test('an error result of start becomes a rejection', async () => {
  const { microphone, listener, recorder } = createMicrophone();
  recorder.start.mockResolvedValue({ status: 'error', message: 'busy' });
  await expect(microphone.start(TAKE_OPTIONS, listener)).rejects.toThrow('busy');
});

test('an interruption of the session is a failure', async () => {
  const { microphone, listener, session } = createMicrophone();
  await microphone.start(TAKE_OPTIONS, listener);
  session.acquire.mock.calls[0][1]();
  expect(listener.onFailure).toHaveBeenCalledWith('interrupted');
});

test.each([
  [BUILT_IN_INPUT, []],
  [HEADSET_INPUT, [['input-changed']]],
])('the capture callback notices when the input becomes %j', async (input, expectedFailures) => {
  const { microphone, listener, emitBlock } = createMicrophone();
  await microphone.start(TAKE_OPTIONS, listener);
  setInput(input);
  for (let index = 0; index < 6; index++) emitBlock();
  await jest.advanceTimersByTimeAsync(0);
  expect(listener.onFailure.mock.calls).toEqual(expectedFailures);
});

test('only Android is overridden by a plugged-in microphone', async () => {
  const { microphone } = createMicrophone();
  setInput(HEADSET_INPUT);
  expect(await microphone.isOverriddenByExternalInput()).toBe(!isIos);
});

if (isIos) {
  test('a failed stereo selection does not stop the capture', async () => {
    const { microphone, listener, steps } = createMicrophone();
    captureSupport.selectStereoInput.mockRejectedValue(new Error('Unsupported pattern.'));
    await microphone.start(TAKE_OPTIONS, listener);
    expect(steps).toContain('start');
  });
} else {
  test('a failed notification prompt does not hold up a take', async () => {
    const { microphone } = createMicrophone();
    jest
      .mocked(AudioManager.requestNotificationPermissions)
      .mockRejectedValue(new Error('No activity.'));
    await microphone.prepareBackgroundCapture();
    expect(AudioManager.requestNotificationPermissions).toHaveBeenCalled();
  });

  test('the notification’s buttons reach the listener', async () => {
    const { microphone, listener, notificationListeners } = createMicrophone();
    await microphone.start(TAKE_OPTIONS, listener);
    for (const button of ['Pause', 'Resume', 'Stop'])
      notificationListeners.get(`recordingNotification${button}`)();
    expect(listener.onControl.mock.calls).toEqual([['pause'], ['resume'], ['stop']]);
  });

  test('resuming in the app resumes the recorder and its notification', async () => {
    const { microphone, listener, recorder } = createMicrophone();
    await microphone.start(TAKE_OPTIONS, listener);
    microphone.resume();
    expect(recorder.resume).toHaveBeenCalled();
    expect(RecordingNotificationManager.show).toHaveBeenLastCalledWith({ paused: false });
  });
}
