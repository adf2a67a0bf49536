import { Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { AudioSession } from './AudioSession';
import { DeviceAudioOutput } from './DeviceAudioOutput';
import { deviceAudioRoute } from './deviceAudioRoute';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(() => ({ resume: jest.fn(), suspend: jest.fn() })),
  AudioManager: {
    addSystemEventListener: jest.fn(),
    getDevicesInfo: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
}));

const emitInterruption = (type) => AudioManager.addSystemEventListener.mock.lastCall[1]({ type });
const getSessionOptions = () => AudioManager.setAudioSessionOptions.mock.lastCall[0];
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('AudioSession', () => {
  test('mono capture uses measurement mode and no Bluetooth microphone', async () => {
    await new AudioSession().acquire('mono-capture', jest.fn());
    expect(getSessionOptions()).toMatchObject({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    });
  });

  test('playback alone uses the category that ignores the ringer switch', async () => {
    await new AudioSession().acquire('playback', jest.fn());
    expect(getSessionOptions()).toMatchObject({ iosCategory: 'playback', iosMode: 'default' });
  });

  test('playback during capture does not change or deactivate the session', async () => {
    const session = new AudioSession();
    await session.acquire('stereo-capture', jest.fn());

    const releasePlayback = await session.acquire('playback', jest.fn());
    await releasePlayback();

    expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledTimes(1);
    expect(AudioManager.setAudioSessionActivity.mock.calls).toEqual([[true]]);
  });

  test('the last release deactivates the session and abandons audio focus', async () => {
    const release = await new AudioSession().acquire('playback', jest.fn());
    await release();
    expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
    expect(AudioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  });

  test('clients are told when an interruption begins, and not when it ends', async () => {
    const onInterrupted = jest.fn();
    await new AudioSession().acquire('mono-capture', onInterrupted);
    emitInterruption('began');
    emitInterruption('ended');
    expect(onInterrupted).toHaveBeenCalledTimes(1);
  });

  test('a failed activation leaves no client behind', async () => {
    const session = new AudioSession();
    AudioManager.setAudioSessionActivity.mockRejectedValueOnce(new Error('A call is active.'));
    await expect(session.acquire('mono-capture', jest.fn())).rejects.toThrow();

    await session.acquire('playback', jest.fn());

    expect(getSessionOptions().iosCategory).toBe('playback');
  });
});

describe('DeviceAudioOutput', () => {
  test('all leases share one context', async () => {
    const output = new DeviceAudioOutput(new AudioSession());
    (await output.acquire(jest.fn())).release();
    await output.acquire(jest.fn());
    expect(AudioContext).toHaveBeenCalledTimes(1);
  });

  test('the context is suspended by the last release only', async () => {
    const output = new DeviceAudioOutput(new AudioSession());
    const leases = [await output.acquire(jest.fn()), await output.acquire(jest.fn())];

    leases[0].release();
    await flushPromises();
    expect(leases[0].context.suspend).not.toHaveBeenCalled();
    leases[1].release();
    await flushPromises();
    expect(leases[0].context.suspend).toHaveBeenCalledTimes(1);
  });

  test('an interrupted context is suspended so that it can resume', async () => {
    const output = new DeviceAudioOutput(new AudioSession());
    const { context } = await output.acquire(jest.fn());
    emitInterruption('began');

    await output.acquire(jest.fn());

    expect(context.suspend).toHaveBeenCalledTimes(1);
  });
});

describe('deviceAudioRoute', () => {
  function setOutputs({ ios, android }) {
    const createDevices = (categories) => categories.map((category) => ({ category }));
    AudioManager.getDevicesInfo.mockResolvedValue(
      Platform.OS === 'ios'
        ? { currentOutputs: createDevices([ios]), availableOutputs: [] }
        : { currentOutputs: [], availableOutputs: createDevices(['Built-in Speaker', android]) },
    );
  }

  async function readIsHeadphones() {
    const listener = jest.fn();
    const unsubscribe = deviceAudioRoute.subscribe(listener);
    await flushPromises();
    unsubscribe();
    return listener.mock.lastCall[0].isHeadphones;
  }

  test.each([
    ['Headphones', 'Wired Headphones', true],
    ['USBAudio', 'Other (22)', true],
    ['BluetoothA2DPOutput', 'Bluetooth A2DP', true],
    ['Speaker', 'Built-in Earpiece', false],
    ['HDMIOutput', 'Other (9)', false],
  ])('%s and %s count as headphones: %s', async (ios, android, expectedIsHeadphones) => {
    setOutputs({ ios, android });
    expect(await readIsHeadphones()).toBe(expectedIsHeadphones);
  });

  test('a route that cannot be read means no headphones', async () => {
    AudioManager.getDevicesInfo.mockRejectedValue(new Error('No route information.'));
    expect(await readIsHeadphones()).toBe(false);
  });

  test('each change is reported once', async () => {
    const reportedStates = [];
    setOutputs({ ios: 'Headphones', android: 'Wired Headset' });
    const unsubscribe = deviceAudioRoute.subscribe((route) =>
      reportedStates.push(route.isHeadphones),
    );
    await jest.advanceTimersByTimeAsync(1000);
    setOutputs({ ios: 'Speaker', android: 'Built-in Earpiece' });
    await jest.advanceTimersByTimeAsync(1000);
    unsubscribe();
    expect(reportedStates).toEqual([true, false]);
  });
});
