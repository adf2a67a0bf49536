import type { Tour } from '../Tour';

const tourShow: Tour = async (app, capture) => {
  await app.open('/analyze');
  await app.updateStage({ isSpeaking: true });
  await app.skipAhead(3);
  await capture('listening');
  await app.press(/Feedback log/);
  await capture('log-empty');
  await app.press('Back');

  for (const toneHz of [630, 12500, 630]) {
    await app.updateStage({ isSpeaking: false, toneHz });
    await app.skipAhead(3);
  }
  await app.updateStage({ toneHz: null, isSpeaking: true });
  await app.skipAhead(1);
  await app.press('Reset peak hold');
  await app.skipAhead(3);
  await capture('last-feedback');
  await app.updateStage({ gainDb: 1 });
  await app.skipAhead(5);
  await app.waitForText('fader 2.5k');
  await capture('feedback');
  await app.press('Spectrogram', 'radio');
  await capture('spectrogram');
  await app.press('Freeze');
  await app.page.getByRole('img', { name: /^Spectrogram/ }).click();
  await capture('frozen-cursor');
  await app.press(/Feedback log/);
  await capture('log');
  await app.press('Clear log');
  await capture('log-clear');
};

const tourInstrumentAndTone: Tour = async (app, capture) => {
  await app.open('/analyze');
  await app.updateStage({ isSpeaking: true });
  await app.press(/^Instrument/);
  await capture('instrument-picker');
  await app.press('Vocals', 'menuitem');
  await capture('instrument');
  await app.press(/^Instrument/);
  await app.press('All', 'menuitem');

  await app.press('Play A');
  await app.press('Sharp');
  await app.updateStage({ isSpeaking: false, toneHz: 466.16 });
  await app.skipAhead(2);
  await capture('own-tone');
};

const tourProblems: Tour = async (app, capture) => {
  await app.open('/analyze');
  await app.skipAhead(1);
  await app.page.evaluate(() =>
    setInterval(() => devServices.microphone.emit(new Float32Array(3).fill(1)), 1000),
  );
  await app.waitForText('Clipping');
  await capture('clipping');
  for (const failure of ['interrupted', 'no-signal'] as const) {
    await app.page.waitForFunction(() => devServices.microphone.isRunning);
    await app.page.evaluate((reason) => devServices.microphone.fail(reason), failure);
    await capture(failure);
    await app.page.evaluate((isLast) => {
      if (isLast) devServices.microphone.permission = 'denied';
    }, failure === 'no-signal');
    await app.press('Try again');
  }
  await capture('denied');
  await app.press(/Feedback log/);
  await capture('log-not-listening');
};

export const tours = [tourShow, tourInstrumentAndTone, tourProblems];
