import { FakeAudioOutput } from '@/dev/fakes/FakeAudioOutput';
import { FakeAudioRoute } from '@/dev/fakes/FakeAudioRoute';
import { createOfflineAudio } from '@/dev/testing/offlineAudio';

import { SoundPlayer } from './SoundPlayer';

let audioOutput, audioRoute, onFailure, player, stopSource, source;

beforeEach(() => {
  jest.useFakeTimers();
  audioOutput = new FakeAudioOutput(async () => createOfflineAudio(0.1).context);
  audioRoute = new FakeAudioRoute();
  onFailure = jest.fn();
  stopSource = jest.fn();
  source = jest.fn(() => ({ stop: stopSource }));
  player = new SoundPlayer(audioOutput, audioRoute, onFailure);
});

test('the output is held through the fade-out and then released', async () => {
  await player.play(() => source);
  player.stop();
  expect(audioOutput.leaseCount).toBe(1);
  jest.runAllTimers();
  expect(audioOutput.leaseCount).toBe(0);
});

test('a new sound stops the previous one', async () => {
  await player.play(() => source);
  await player.play(() => source);
  expect(stopSource).toHaveBeenCalledTimes(1);
});

test('a sound that is stopped before the output is ready never starts', async () => {
  const playPromise = player.play(() => source);
  player.stop();
  await playPromise;
  expect(source).not.toHaveBeenCalled();
  expect(audioOutput.leaseCount).toBe(0);
});

test('a sound that is stopped while it is decoded never starts', async () => {
  await player.play(async () => {
    player.stop();
    return source;
  });
  expect(source).not.toHaveBeenCalled();
});

test('unplugging headphones stops the sound', async () => {
  audioRoute.setHeadphonesConnected(true);
  await player.play(() => source);
  audioRoute.setHeadphonesConnected(false);
  expect(onFailure).toHaveBeenCalledWith('headphones-unplugged');
  expect(stopSource).toHaveBeenCalled();
});

test('plugging in headphones keeps the sound playing', async () => {
  await player.play(() => source);
  audioRoute.setHeadphonesConnected(true);
  expect(player.isPlaying.getState()).toBe(true);
});

test('an interruption stops the sound', async () => {
  await player.play(() => source);
  audioOutput.interrupt();
  expect(onFailure).toHaveBeenCalledWith('interrupted');
  expect(player.isPlaying.getState()).toBe(false);
});

test('a source that cannot be created is reported', async () => {
  await player.play(() => Promise.reject(new Error('decodeAudioData failed.')));
  expect(onFailure).toHaveBeenCalledWith('error');
});
