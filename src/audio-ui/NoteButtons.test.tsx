import { fireEvent, screen } from '@testing-library/react-native';

import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import { OFFLINE_SAMPLE_RATE } from '@/dev/testing/offlineAudio';
import { advanceTime, pressControl, renderApp, runAndSettle } from '@/dev/testing/renderApp';
import { getUserSettingsStore } from '@/src/storage/UserSettingsStore';

let services: TestServices;

beforeEach(async () => {
  services = await renderApp('/analyze');
});

/** One second of the latest sound, after its fade-in. */
async function renderLatestSound(): Promise<Float32Array> {
  const { left } = await services.playedSounds.at(-1)!.render();
  return left.subarray(OFFLINE_SAMPLE_RATE, 2 * OFFLINE_SAMPLE_RATE);
}

/** From the interpolated times of the rising zero crossings. */
function measureFrequencyHz(samples: Float32Array): number {
  const crossings: number[] = [];
  for (let index = 1; index < samples.length; index++) {
    const [before, after] = [samples[index - 1]!, samples[index]!];
    if (before < 0 && after >= 0) crossings.push(index - after / (after - before));
  }
  return (OFFLINE_SAMPLE_RATE * (crossings.length - 1)) / (crossings.at(-1)! - crossings[0]!);
}

async function expectPitchWithinOneCent(expectedHz: number): Promise<void> {
  const cents = 1200 * Math.log2(measureFrequencyHz(await renderLatestSound()) / expectedHz);
  expect(Math.abs(cents)).toBeLessThan(1);
}

const updateSettings = (changes: object): Promise<void> =>
  runAndSettle(() => getUserSettingsStore(services).update(changes));

test.each([1, 4, 7])('each letter in octave %d is within 1 cent', async (octave) => {
  const octave4Hz = { C: 261.63, D: 293.66, E: 329.63, F: 349.23, G: 392, A: 440, B: 493.88 };
  await updateSettings({ octave });
  for (const [letter, frequencyHz] of Object.entries(octave4Hz)) {
    await pressControl(`Play ${letter}`);
    await expectPitchWithinOneCent(frequencyHz * 2 ** (octave - 4));
  }
});

test('a note fades in without a click', async () => {
  await pressControl('Play A');
  const { left } = await services.playedSounds[0]!.render();
  const getPeak = (samples: Float32Array): number =>
    samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

  const onsetIndex = left.findIndex((sample) => sample !== 0);
  const firstMillisecond = left.subarray(onsetIndex, onsetIndex + OFFLINE_SAMPLE_RATE / 1000);

  expect(getPeak(firstMillisecond)).toBeLessThan(0.15 * getPeak(left));
});

test('flat lowers the sounding note by a semitone', async () => {
  await pressControl('Play E');
  await pressControl('Flat');

  expect(screen.getByRole('button', { name: 'Stop E flat' })).toBeSelected();
  await expectPitchWithinOneCent(311.13);
});

test('sharp on B crosses into the next octave', async () => {
  await pressControl('Play B');
  await pressControl('Sharp');

  expect(screen.getByText('Octave 5')).toBeOnTheScreen();
  await expectPitchWithinOneCent(523.25);
});

test('a sounding note follows the octave', async () => {
  await pressControl('Play A');
  await pressControl('Decrease octave');
  await expectPitchWithinOneCent(220);
});

test('a sounding note follows the reference pitch', async () => {
  await pressControl('Play A');
  await updateSettings({ referencePitchHz: 442 });
  await expectPitchWithinOneCent(442);
});

test('changing the octave starts no sound', async () => {
  await pressControl('Increase octave');
  expect(services.playedSounds).toHaveLength(0);
});

test.each([
  ['a second press', 'Stop A', 'button'],
  ['leaving the screen', 'Tools', 'tab'],
])('%s stops the note', async (_description, name, role) => {
  await pressControl('Play A');
  expect(services.audioOutput.leaseCount).toBe(1);

  await pressControl(name, role);
  await advanceTime(500);

  expect(services.audioOutput.leaseCount).toBe(0);
  expect((await renderLatestSound()).every((sample) => sample === 0)).toBe(true);
});

test('octave and volume survive a restart', async () => {
  await pressControl('Increase octave');
  await runAndSettle(() => fireEvent(screen.getByLabelText('Note volume'), 'valueChange', 0.8));
  screen.unmount();

  await renderApp('/analyze', createTestServices({ restartOf: services }));

  expect(screen.getByText('Octave 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note volume')).toHaveAccessibilityValue({ text: '80%' });
});
