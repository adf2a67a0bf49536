import { startAudioClock } from '@/dev/testing/audioClock';
import { getIntervalsSec, measureClicks, type MeasuredClick } from '@/dev/testing/clicks';
import { createOfflineAudio } from '@/dev/testing/offlineAudio';
import { startSound } from '@/src/audio/startSound';

import type { Beat } from './BarLoop';
import { ACCENT_CLICK, type ClickPattern } from './clicks';
import { createMetronomeSource } from './metronomeSource';

/** The first click falls at 0.07 s, so these beats fall at 0.07, 0.57, 1.07 s and so on. */
const PATTERN: ClickPattern = { bpm: 120, beatsPerBar: 4, isAccentOn: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

function startMetronome(durationSec: number, initialChanges: Partial<ClickPattern> = {}) {
  const { context, render } = createOfflineAudio(durationSec);
  startAudioClock(context);
  let pattern = { ...PATTERN, ...initialChanges };
  const beats: (Beat & { reportedAtSec: number })[] = [];
  const source = createMetronomeSource(
    () => pattern,
    (beat) => beats.push({ ...beat, reportedAtSec: context.currentTime }),
  );
  return {
    context,
    beats,
    sound: startSound(context, source, 1),
    changeAfter: (delayMs: number, changes: Partial<ClickPattern>) => {
      jest.advanceTimersByTime(delayMs);
      pattern = { ...pattern, ...changes };
    },
    renderClicks: async () => {
      jest.advanceTimersByTime(1000 * (durationSec - context.currentTime));
      return measureClicks((await render()).left);
    },
  };
}

/** "X" for an accent, "." for a plain click. */
function formatAccents(clicks: MeasuredClick[]): string {
  return clicks
    .map(({ frequencyHz }) => (frequencyHz === ACCENT_CLICK.frequencyHz ? 'X' : '.'))
    .join('');
}

function getIntervalsMs(clicks: MeasuredClick[]): number[] {
  return getIntervalsSec(clicks).map((intervalSec) => Math.round(1000 * intervalSec));
}

test.each([30, 113, 300])('every interval is within 1 ms of ideal at %i BPM', async (bpm) => {
  const idealSec = 60 / bpm;
  const clicks = await startMetronome(13 * idealSec, { bpm }).renderClicks();

  expect(clicks).toHaveLength(13);
  const errorsSec = getIntervalsSec(clicks).map((intervalSec) => Math.abs(intervalSec - idealSec));
  expect(Math.max(...errorsSec)).toBeLessThan(0.001);
});

test('the first click is as loud as the later ones', async () => {
  const clicks = await startMetronome(1, { isAccentOn: false }).renderClicks();
  expect(clicks[0]!.peak / clicks[1]!.peak).toBeGreaterThan(0.98);
});

test('the loudest click leaves 6 dB of headroom', async () => {
  const [accent] = await startMetronome(1).renderClicks();
  expect(accent!.peak).toBeLessThan(0.5);
});

test.each([
  { beatsPerBar: 1, expected: 'XXXXXXXXXXXXX' },
  { beatsPerBar: 3, expected: 'X..X..X..X..X' },
  { beatsPerBar: 12, expected: 'X...........X' },
])('a bar of $beatsPerBar is accented as $expected', async ({ beatsPerBar, expected }) => {
  const clicks = await startMetronome(6.5, { beatsPerBar }).renderClicks();
  expect(formatAccents(clicks)).toBe(expected);
});

test.each([580, 800, 950, 1020])(
  'a tempo set after %i ms starts on the next beat, which clicks once',
  async (delayMs) => {
    const metronome = startMetronome(2);
    metronome.changeAfter(delayMs, { bpm: 240 });
    expect(getIntervalsMs(await metronome.renderClicks())).toEqual([500, 500, 250, 250, 250]);
  },
);

test('a tempo change keeps the position in the bar', async () => {
  const metronome = startMetronome(2);
  metronome.changeAfter(600, { bpm: 240 });
  expect(formatAccents(await metronome.renderClicks())).toBe('X...X.');
});

test('a change that replaces one still waiting for its beat clicks once', async () => {
  const metronome = startMetronome(2);
  metronome.changeAfter(600, { bpm: 60 });
  metronome.changeAfter(380, { bpm: 240 });
  const clicks = await metronome.renderClicks();

  expect(getIntervalsMs(clicks)).toEqual([500, 500, 250, 250, 250]);
  expect(clicks[2]!.peak).toBeCloseTo(clicks[1]!.peak, 2);
});

test('a bar shortened past the current beat starts again on the next beat', async () => {
  const metronome = startMetronome(3.5);
  metronome.changeAfter(1200, { beatsPerBar: 2 });
  expect(formatAccents(await metronome.renderClicks())).toBe('X..X.X.');
});

test('changes early in a beat render one bar between them', async () => {
  const metronome = startMetronome(1);
  jest.advanceTimersByTime(100);
  const createBuffer = jest.spyOn(metronome.context, 'createBuffer');
  for (let bpm = 121; bpm <= 135; bpm++) metronome.changeAfter(16, { bpm });
  await metronome.renderClicks();
  expect(createBuffer).toHaveBeenCalledTimes(1);
});

test('each click is reported once, as the audio clock passes it', async () => {
  const metronome = startMetronome(2);
  metronome.changeAfter(600, { bpm: 240 });
  const clicks = await metronome.renderClicks();

  expect(metronome.beats.map(({ index }) => index)).toEqual([0, 1, 2, 3, 0, 1]);
  metronome.beats.forEach(({ reportedAtSec }, index) =>
    expect(Math.abs(reportedAtSec - clicks[index]!.timeSec)).toBeLessThan(0.011),
  );
});

test('clicks go on while no timer runs', async () => {
  const metronome = startMetronome(2);
  jest.clearAllTimers();
  expect(getIntervalsMs(await metronome.renderClicks())).toEqual([500, 500, 500]);
});

test('stopping ends the clicks and the reports', async () => {
  const metronome = startMetronome(2);
  jest.advanceTimersByTime(700);
  metronome.sound.stop();

  expect(await metronome.renderClicks()).toHaveLength(2);
  expect(metronome.beats).toHaveLength(2);
});
