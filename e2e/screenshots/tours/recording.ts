import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { createSeededRandom } from '@/src/dsp/random';
import type { Take } from '@/src/recording/takes/Take';
import { getAudioPath } from '@/src/recording/takes/takePaths';
import { viewAsBytes } from '@/src/recording/wav/pcm16';
import { getPeaksPath } from '@/src/recording/wav/peaksFile';
import { encodeWavHeader, getFrameOffset } from '@/src/recording/wav/wavFormat';

import type { AppPage } from '../../support/AppPage';
import type { Tour } from '../Tour';

const LONG_TITLE = 'Saturday late show with the borrowed wedges, second set, end';
const PEAK_COUNT = 200;
const TOAST_DURATION_MS = 5500;

function createTake(
  title: string,
  durationSec: number,
  hoursAgo: number,
  changes: Partial<Take> = {},
): Take {
  const id = randomUUID();
  return {
    id,
    title,
    durationSec,
    sequenceNumber: 1,
    createdAt: dayjs().subtract(hoursAgo, 'hour').toISOString(),
    channels: 2,
    sampleRate: 48000,
    filePath: getAudioPath(id, changes.normalized ?? false, title),
    normalized: false,
    stopReason: 'user',
    ...changes,
  };
}

async function seedRecords(app: AppPage, takes: readonly Take[]): Promise<void> {
  await app.seedStorage(Object.fromEntries(takes.map((take) => [`take/${take.id}`, take])));
}

/** Writes a sparse file that is silent but for its last frame, and a waveform like a set's. */
async function writeTakeFiles(
  app: AppPage,
  take: Take,
  storedSec = take.durationSec,
): Promise<void> {
  const random = createSeededRandom(take.durationSec);
  const peaks = Int16Array.from(
    { length: PEAK_COUNT },
    (_, index) => 30000 * (0.3 + 0.7 * Math.sin(index / 19) ** 2) ** 2 * (0.35 + 0.65 * random()),
  );
  const files = {
    audioPath: take.filePath,
    header: [...encodeWavHeader(take, take.durationSec * take.sampleRate)],
    lastFrameOffset: getFrameOffset(take, storedSec * take.sampleRate - 1),
    peaksPath: getPeaksPath(take.filePath),
    peaks: [...viewAsBytes(peaks)],
  };
  await app.page.evaluate(({ audioPath, header, lastFrameOffset, peaksPath, peaks }) => {
    const audioFile = devServices.fileStore.createFile(audioPath);
    audioFile.write(0, Uint8Array.from(header));
    audioFile.write(lastFrameOffset, Uint8Array.of(0, 16, 0, 16));
    devServices.fileStore.createFile(peaksPath).write(0, Uint8Array.from(peaks));
  }, files);
}

const tourFreeTake: Tour = async (app, capture) => {
  await app.open('/record');
  await capture('empty');
  await app.page.evaluate(() => (devServices.microphone.permission = 'denied'));
  await app.press('Start recording');
  await capture('denied');
  await app.page.evaluate(() => {
    devServices.microphone.permission = 'granted';
    devServices.battery.unpluggedLevel = 0.12;
  });
  await app.press('Try again');
  await capture('low-battery');
  await app.press('Record anyway');
  await app.waitForText('This phone records in stereo');
  await capture('stereo-notice');
  await app.updateStage({ isSpeaking: true });
  await app.press('Record in stereo');
  await app.waitForText('Stops at 5:00');
  await app.skipAhead(72);
  await capture('running');
  await app.updateStage({ gainDb: 12 });
  await app.skipAhead(6);
  await app.page.evaluate(() => {
    // Holding back further blocks keeps the warning on screen.
    devServices.microphone.isPausedBySystem = true;
    devServices.microphone.emit(new Float32Array(4096).fill(1));
  });
  await capture('clipping');
  await app.page.evaluate(() => devServices.microphone.resume());
  await app.updateStage({ gainDb: -12 });
  await app.skipAhead(6);
  await app.press('Tools', 'tab');
  await capture('other-tab');
  await app.page.evaluate(() => devServices.microphone.pressControl('pause'));
  await app.press(/Show the take/);
  await capture('paused');
  await app.press('Resume');
  await app.skipAhead(220);
  await app.waitForText('Dismiss');
  await capture('free-limit');
};

const tourMonoPhone: Tour = async (app, capture) => {
  await app.seedFullVersion();
  await app.open('/record');
  await app.page.evaluate(() => (devServices.fileStore.freeByteCount = 150e6));
  await app.press('Start recording');
  await capture('phone-full');
  await app.page.evaluate(() => {
    devServices.fileStore.freeByteCount = 700e6;
    devServices.microphone.isStereo = false;
  });
  await app.press('Try again');
  await app.waitForText('This phone records in mono');
  await capture('mono-notice');
  await app.updateStage({ isSpeaking: true });
  await app.press('Record in mono');
  await app.waitForText('Keeps recording');
  await app.skipAhead(12);
  await capture('running-mono');
  await app.press('Tools', 'tab');
  await app.page.evaluate(() => devServices.microphone.fail('interrupted'));
  await capture('stopped-in-other-tab');
  await app.press(/Show the take/);
  await capture('interrupted');
  await app.press('Start recording');
  await app.page
    .getByRole('timer')
    .filter({ hasText: /0:(0[3-9]|[1-5])/ })
    .waitFor();
  await app.open('/record');
  await app.waitForText('Dismiss');
  await capture('recovered');
};

const tourTakes: Tour = async (app, capture) => {
  const takes = [
    createTake('The Cellar, second set', 4360, 1),
    createTake('Soundcheck', 292, 3, { normalized: true }),
    createTake(LONG_TITLE, 2287, 120, { stopReason: 'interrupted' }),
  ];
  await app.seedFullVersion();
  await seedRecords(app, takes);
  await app.seedStorage({ settings: { microphoneChannels: 'stereo' } });
  await app.open('/tools');
  for (const take of takes) await writeTakeFiles(app, take);
  await app.press('Record', 'tab');
  await app.page.getByRole('slider', { name: 'Position' }).click({ position: { x: 130, y: 40 } });
  await capture('list');
  await app.press('Normalize');
  await app.waitForText(/Normalizing… [1-9]/);
  await capture('normalizing');
  await app.press('Cancel');
  await app.press(/^Soundcheck/);
  await app.page.waitForTimeout(TOAST_DURATION_MS);
  await capture('normalized');
  await app.press(`More for ${LONG_TITLE}`);
  await capture('menu');
  await app.press('Details');
  await capture('details');
  await app.press('Rename');
  await capture('rename');
  await app.press('Cancel');
  await app.press('Delete take');
  await capture('delete');
};

const tourProblems: Tour = async (app, capture) => {
  const long = createTake('Rehearsal', 360, 1);
  const damaged = createTake('Open mic', 200, 30);
  await seedRecords(app, [long, damaged, createTake('Wedding', 100, 60)]);
  await app.open('/tools');
  await writeTakeFiles(app, long);
  await writeTakeFiles(app, damaged, 150);
  await app.press('Record', 'tab');
  await capture('normalize-locked');
  await app.press(/^Open mic/);
  await capture('damaged');
  await app.press(/^Wedding/);
  await capture('missing');
  await app.press('Start recording');
  await app.waitForText('free takes');
  await capture('take-limit');
};

const tourUnreadableRecord: Tour = async (app, capture) => {
  await app.seedStorage({ 'take/unreadable': {} });
  await app.open('/record');
  await capture('unreadable');
};

export const tours = [tourFreeTake, tourMonoPhone, tourTakes, tourProblems, tourUnreadableRecord];
