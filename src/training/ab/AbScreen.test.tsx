import { act, screen } from '@testing-library/react-native';
import type { BaseAudioContext } from 'react-native-audio-api';

import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { advanceTime, pressControl, renderApp, setAppState } from '@/dev/testing/renderApp';
import { measureBandLevelsDb } from '@/dev/tracks/measurements';
import { THIRD_OCTAVE_CENTERS_HZ } from '@/src/dsp/thirdOctaves';

import type { Genre } from '../quizOptions';
import { getTrackCache, TrackCache } from '../sound/TrackCache';

/** Decoding runs on a native thread, which fake timers do not wait for. */
async function waitForDecoding(services: TestServices, genre: Genre = 'pop'): Promise<void> {
  await act(() => getTrackCache(services).load(services.playedSounds.at(-1)!.context, genre));
}

/** Level of 2 kHz over that of 250 Hz in the last sound played. */
async function measureContrastDb({ playedSounds }: TestServices): Promise<number> {
  const levelsDb = measureBandLevelsDb([(await playedSounds.at(-1)!.render()).left]);
  const getLevelDb = (bandHz: number): number => levelsDb[THIRD_OCTAVE_CENTERS_HZ.indexOf(bandHz)]!;
  return getLevelDb(2000) - getLevelDb(250);
}

async function play2Khz(services = createTestServices()): Promise<TestServices> {
  await renderApp('/train/ab', services);
  await pressControl('2 kHz');
  await waitForDecoding(services);
  return services;
}

test.each([
  ['Boost', 1],
  ['Cut', -1],
])('%s moves the chosen band of the track against EQ off', async (pillLabel, sign) => {
  const services = await play2Khz();
  await pressControl(pillLabel, 'radio');
  const equalizedDb = await measureContrastDb(services);
  await pressControl('Stop');
  await pressControl('EQ off', 'radio');

  // The edges of the measured third octave get less than the centre's 6 dB.
  expect(sign * (equalizedDb - (await measureContrastDb(services)))).toBeGreaterThan(5);
});

test('switching the EQ or the band does not restart the music', async () => {
  const { playedSounds } = await play2Khz();
  await pressControl('EQ off', 'radio');
  await pressControl('500 Hz');
  expect(playedSounds).toHaveLength(1);
});

test('the quiz keeps the music running from one question to the next', async () => {
  const services = await renderApp('/train');
  await pressControl('Music', 'radio');
  await pressControl('Start quiz');
  await waitForDecoding(services);
  await pressControl('EQ on', 'radio');
  await pressControl('1 kHz');
  await pressControl('Next');
  expect(screen.getByRole('radio', { name: 'EQ off' })).toBeChecked();
  expect(services.playedSounds).toHaveLength(1);
});

test.each([
  ['Beginner', /^Which band is (boosted|cut)\?$/],
  ['Advanced', 'Which band changed?'],
])('the music quiz asks %s "%s"', async (level, expectedTitle) => {
  const services = await renderApp('/train', createTestServices({ isFull: true }));
  await pressControl('Music', 'radio');
  await pressControl(new RegExp(level), 'radio');
  await pressControl('Start quiz');
  await waitForDecoding(services);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a band’s sine tone plays when the band is tapped', async () => {
  const services = await renderApp('/train/ab');
  await pressControl('Sine tone', 'radio');
  await pressControl('2 kHz');
  expect(await measureContrastDb(services)).toBeGreaterThan(40);
});

test('Rock offers the Full version to a free user', async () => {
  await renderApp('/train/ab');
  await pressControl('Genre: Pop');
  await pressControl('Rock, Full version', 'menuitem');
  expect(screen.getByText('More genres are in the Full version')).toBeOnTheScreen();
});

test('choosing a genre while music plays changes the track', async () => {
  const services = await play2Khz(createTestServices({ isFull: true }));
  const load = jest.spyOn(getTrackCache(services), 'load');
  await pressControl('Genre: Pop');
  await pressControl('Jazz', 'menuitem');
  expect(load.mock.calls.map(([, genre]) => genre)).toEqual(['jazz']);
  await waitForDecoding(services, 'jazz');
});

test('the music stops in the background', async () => {
  const { audioOutput } = await play2Khz();
  await setAppState('background');
  await advanceTime(500);
  expect(audioOutput.leaseCount).toBe(0);
});

test('a link with a band that is no number opens at 1 kHz', async () => {
  await renderApp('/train/ab?band=loud');
  expect(screen.getByRole('button', { name: '1 kHz' })).toBeSelected();
});

describe('TrackCache', () => {
  const decodeAudioData = jest.fn();
  const context = { decodeAudioData } as Partial<BaseAudioContext> as BaseAudioContext;
  beforeEach(() => decodeAudioData.mockReset());

  test('keeps the last track only', async () => {
    const cache = new TrackCache();
    for (const genre of ['pop', 'pop', 'rock', 'pop'] as const) await cache.load(context, genre);
    const fileNames = decodeAudioData.mock.calls.map(([uri]) => uri.split('/').at(-1));
    expect(fileNames).toEqual(['pop.flac', 'rock.flac', 'pop.flac']);
  });

  test('decodes again after a failure', async () => {
    const cache = new TrackCache();
    decodeAudioData.mockRejectedValueOnce(new Error('Failed to decode.')).mockResolvedValue('pop');
    await expect(cache.load(context, 'pop')).rejects.toThrow('Failed to decode.');
    await expect(cache.load(context, 'pop')).resolves.toBe('pop');
  });
});
