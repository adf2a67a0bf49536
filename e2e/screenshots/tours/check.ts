import dayjs from 'dayjs';

import {
  CELLAR,
  createBand,
  createResult,
  getCheckRecordsByKey,
  TOWN_HALL,
} from '@/dev/testing/checkRecords';

import type { AppPage } from '../../support/AppPage';
import type { Tour } from '../Tour';

const LONG_NAME = 'The Old Corn Exchange and Assembly Rooms, upstairs back room';
const LONG_NOTE = 'Two wedges on one mix, and the vocal mic under a low ceiling. '
  .repeat(9)
  .slice(0, 500);
const LONG_VENUE = { ...CELLAR, id: 'long', name: LONG_NAME };

const getDaysAgo = (dayCount: number): string => dayjs().subtract(dayCount, 'day').toISOString();

const RESULTS = [
  createResult(1, { createdAt: getDaysAgo(40), bands: [] }),
  createResult(2, { createdAt: getDaysAgo(9), venueId: TOWN_HALL.id, bands: [createBand(1230)] }),
  createResult(3, {
    createdAt: getDaysAgo(5),
    venueId: LONG_VENUE.id,
    bands: [12400, 3200, 2490, 2300, 168].map((centerHz) => createBand(centerHz)),
    humHz: 60,
    hissDetected: true,
    isVoiceCompared: true,
    voiceIssues: [
      { kind: 'muddy', severity: 2 },
      { kind: 'sibilance', severity: 1 },
    ],
    note: LONG_NOTE,
    changes: LONG_NOTE,
  }),
  createResult(4, {
    createdAt: getDaysAgo(3),
    bands: [createBand(2530, 0.9), createBand(410), createBand(6200)],
    changes: 'Turned the wedge toward the back of the mic. Cut 400 by 3 dB.',
  }),
  createResult(5, { createdAt: getDaysAgo(0), humHz: 50 }),
];

async function scrollTo(app: AppPage, buttonName: string | RegExp): Promise<void> {
  await app.page.getByRole('button', { name: buttonName }).last().scrollIntoViewIfNeeded();
}

async function finishRun(app: AppPage): Promise<void> {
  await app.updateStage({ isSpeaking: false });
  await app.press('See results');
  await app.skipAhead(3);
}

const tourRun: Tour = async (app, capture) => {
  await app.seedStorage(getCheckRecordsByKey([CELLAR], [{ ...RESULTS[3]!, sequenceNumber: 1 }]));
  await app.open('/');
  await capture('start');
  await app.updateStage({ humHz: 50, gainDb: -20 });
  await app.press('Start check');
  await app.skipAhead(3);
  await capture('run-room');
  await app.skipAhead(12);
  await app.updateStage({ isSpeaking: true });
  await app.skipAhead(2);
  await capture('run-green');
  await app.updateStage({ gainDb: -1.5 });
  await app.skipAhead(15);
  await capture('run-yellow');
  await app.updateStage({ gainDb: 2 });
  await app.skipAhead(6);
  await capture('run-red');
  await app.updateStage({ isSpeaking: false });
  await app.press('See results');
  await capture('run-hold');
  await app.waitForText('What to do next');
  await capture('result');
  await scrollTo(app, /What you changed/);
  await capture('result-notes');
  await app.press('Close');
  await capture('result-discard');
  await app.press('Keep');
  await app.press('Save');
  await capture('result-saved');
};

const tourFirstUse: Tour = async (app, capture) => {
  await app.open('/');
  await capture('start-first-use');
  await app.press('Past results');
  await capture('past-results-empty');
  await app.press('Back');
  await app.press(/Venue/);
  await capture('venues-empty');
  await app.press('Back');

  await app.page.evaluate(() => (devServices.microphone.permission = 'denied'));
  await app.press('Start check');
  await capture('denied');
  await app.page.evaluate(() => (devServices.microphone.permission = 'granted'));
  await app.updateStage({ gainDb: -24 });
  await app.press('Try again');
  await app.skipAhead(1);
  await app.page.evaluate(() => devServices.microphone.fail('interrupted'));
  await capture('interrupted');
  await app.press('Try again');
  await app.skipAhead(15);
  await finishRun(app);
  await capture('could-not-measure');
  await app.press('Try again');
  await app.skipAhead(15);
  await app.updateStage({ isSpeaking: true });
  await app.skipAhead(8);
  await finishRun(app);
  await capture('result-no-band');
  await app.press('Save');
  await app.press('Save');
  await capture('venue-name-missing');
};

const tourVoice: Tour = async (app, capture) => {
  await app.open('/voice');
  await capture('voice-empty');
  await app.updateStage({ gainDb: -24 });
  await app.press('Record my voice');
  await app.skipAhead(10);
  await capture('voice-not-heard');
  await app.updateStage({ isSpeaking: true });
  await app.press('Record my voice');
  await app.skipAhead(2);
  await capture('voice-recording');
  await app.press('Tools', 'tab');
  await app.press('Check', 'tab');
  await capture('listening-stopped');
  await app.press('Try again');
  await app.skipAhead(10);
  await app.waitForText('Delete my voice');
  await capture('voice-registered');
};

const tourHistory: Tour = async (app, capture) => {
  await app.seedFullVersion();
  await app.seedStorage(getCheckRecordsByKey([LONG_VENUE, CELLAR, TOWN_HALL], RESULTS));
  await app.open('/');
  await capture('start-long-name');
  await app.press(/Venue/);
  await capture('venues');
  await app.press('Back');
  await app.press('Past results');
  await capture('past-results');
  await app.press(/Show/);
  await capture('past-results-filter');
  await app.press('Cancel');

  await app.press(/^The Old Corn/);
  await capture('saved-five-bands');
  await scrollTo(app, 'Delete result');
  await capture('saved-long-notes');
  await app.page.getByLabel('What you changed').fill(`${LONG_NOTE}!`);
  await app.press('Save notes');
  await capture('saved-note-too-long');
  await app.press('Compare with last time');
  await capture('compare-no-earlier-visit');

  await app.open('/compare/result-5');
  await capture('compare');
  await app.press(/Compare with/);
  await capture('compare-choose');
};

const tourFreeLimits: Tour = async (app, capture) => {
  await app.seedStorage({
    ...getCheckRecordsByKey([CELLAR], RESULTS.slice(3)),
    'result/damaged': {},
  });
  await app.open('/compare/result-5');
  await capture('compare-locked');
  await app.open('/results');
  await app.press(/^More for/);
  await capture('past-results-menu');
  await app.press('Delete');
  await capture('delete');
  await app.press('Cancel');
  await capture('past-results-unreadable');

  await app.open('/check');
  await app.updateStage({ gainDb: 2, isSpeaking: true });
  await app.skipAhead(6);
  await capture('run-room-red');
  await app.skipAhead(12);
  await finishRun(app);
  await app.press('Save');
  await app.waitForText('$9.99');
  await capture('upgrade');
};

const tourTakeRunning: Tour = async (app, capture) => {
  await app.open('/record');
  await app.press('Start recording');
  await app.press('Record in stereo');
  await app.waitForText('Stops at 5:00');
  await app.press('Check', 'tab');
  await capture('start-take-running');
};

export const tours = [
  tourRun,
  tourFirstUse,
  tourVoice,
  tourHistory,
  tourFreeLimits,
  tourTakeRunning,
];
