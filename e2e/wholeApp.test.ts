import { CELLAR, createResult, getCheckRecordsByKey } from '@/dev/testing/checkRecords';

import type { AppPage } from './support/AppPage';
import { findAccessibilityProblems } from './support/findAccessibilityProblems';
import { setUpAppPage } from './support/setUpAppPage';

let app: AppPage;

setUpAppPage(async (newApp) => {
  app = newApp;
  await app.seedFullVersion();
  await app.seedStorage(getCheckRecordsByKey([CELLAR], [createResult(1)]));
});

async function visitCheck(confirmScreen) {
  await app.updateStage({ isSpeaking: true, gainDb: -24 });
  await app.press(/My voice/);
  await app.press('Record my voice');
  await app.skipAhead(10);
  await confirmScreen('Delete my voice');
  await app.press('Back');

  await app.updateStage({ isSpeaking: false });
  await app.press('Start check');
  await app.skipAhead(15);
  await app.updateStage({ isSpeaking: true, gainDb: 2 });
  await app.skipAhead(8);
  await confirmScreen('Near feedback');
  await app.press('See results');
  await app.skipAhead(3);
  await confirmScreen('What to do next');
  await app.press('Save');
  await app.press('Compare with last time');
  await confirmScreen('Both times');
}

async function visitAnalyzer(confirmScreen) {
  await app.press('Analyze', 'tab');
  await app.skipAhead(4);
  await confirmScreen(/fader 2\.5k/);
  await app.press('Spectrogram', 'radio');
  await confirmScreen('2 s ago');
}

async function visitRecorder(confirmScreen) {
  await app.press('Record', 'tab');
  await app.press('Start recording');
  await app.press('Record in stereo');
  await confirmScreen('Keeps recording with the screen locked');
  await app.skipAhead(10);
  await app.press('Stop recording');
  await app.press('Normalize');
  await app.waitForText('Peak at −1 dBFS');
  await app.press('Play');
  await confirmScreen(/^0:0[1-9]$/);
}

async function visitTraining(confirmScreen) {
  await app.press('Train', 'tab');
  await app.press(/^A\/B comparison/);
  await app.press('Play');
  await confirmScreen('Stop');
  await app.press('Back');
  await app.press('Start quiz');
  await confirmScreen('Question 1 of 10');
  await app.press('Close');
}

async function visitTools(confirmScreen) {
  await app.press('Tools', 'tab');
  for (const tool of [/^Metronome/, /^Speaker check/]) {
    await app.press(tool);
    await app.press('Start');
    await confirmScreen(/^Stop$/);
    await app.press('Back');
  }
  await app.updateStage({ isSpeaking: false, gainDb: -24, toneHz: 440 });
  await app.press(/^Tuner/);
  await confirmScreen(/in tune/i);
}

async function visitSettings(confirmScreen) {
  await app.press('Settings');
  await app.press('Restore Purchases');
  await confirmScreen('Store unreachable, try later');
  await app.press('About Howlscout');
  await confirmScreen('Privacy');
}

/** Uses each feature once with the store out of reach, calling `inspectScreen` on the way. */
async function visitEveryFeature(inspectScreen = async () => {}) {
  const confirmScreen = async (expectedText) => {
    await app.waitForText(expectedText);
    await inspectScreen();
  };
  await app.open('/');
  await app.page.evaluate(() => (devServices.billing.failMode = 'refused'));
  await confirmScreen('Start check');
  const visits = [
    visitCheck,
    visitAnalyzer,
    visitRecorder,
    visitTraining,
    visitTools,
    visitSettings,
  ];
  for (const visit of visits) await visit(confirmScreen);
}

test('acceptance 11: every feature but the purchase works without an outside request', async () => {
  // The preview's own server stands for the files bundled in the app.
  const isOutside = (url: URL) => url.host !== new URL(process.env.PREVIEW_URL).host;
  const outsideUrls = [];
  await app.page.route(isOutside, (route) => {
    outsideUrls.push(route.request().url());
    return route.abort('internetdisconnected');
  });
  await app.page.routeWebSocket(isOutside, (socket) => outsideUrls.push(socket.url()));

  await visitEveryFeature();

  expect(outsideUrls).toEqual([]);
});

test('every control on the main screens has a name and is 44 points high', async () => {
  const problems = [];

  await visitEveryFeature(async () =>
    problems.push(...(await findAccessibilityProblems(app.page))),
  );

  expect(problems).toEqual([]);
});
