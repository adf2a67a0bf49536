import type { Tour } from '../Tour';

const tourMetronome: Tour = async (app, capture) => {
  await app.open('/tools');
  await capture('list');
  await app.press(/^Metronome/);
  await capture('metronome');
  await app.press('Start');
  await app.page.getByRole('img', { name: 'Beat 1 of 4' }).last().waitFor();
  await capture('metronome-running');
};

const tourLongestBar: Tour = async (app, capture) => {
  await app.seedStorage({ settings: { metronomeBpm: 300, metronomeBeatsPerBar: 12 } });
  await app.open('/tools/metronome');
  await app.press('Start');
  await capture('metronome-longest-bar');
  await app.page.evaluate(() => devServices.audioOutput.interrupt());
  await capture('metronome-interrupted');
};

const tourTuner: Tour = async (app, capture) => {
  await app.open('/tools/tuner');
  await capture('tuner-listening');
  await app.updateStage({ toneHz: 109.2 });
  await app.waitForText('13 cents flat');
  await capture('tuner-flat');
  await app.updateStage({ toneHz: 740 });
  await app.waitForText('In tune');
  await capture('tuner-in-tune');
  await app.press('Play A');
  await capture('tuner-note-playing');
  await app.press('Stop A');

  await app.page.evaluate(() => devServices.microphone.fail('interrupted'));
  await capture('tuner-interrupted');
  await app.page.evaluate(() => (devServices.microphone.permission = 'denied'));
  await app.press('Try again');
  await capture('tuner-denied');
};

const tourSpeakerCheck: Tour = async (app, capture) => {
  await app.open('/tools/speaker-check');
  await capture('speaker-check');
  await app.press('Start');
  await app.waitForText(/^kHz$/);
  await capture('speaker-check-sweep');
  await app.page.evaluate(() => devServices.audioRoute.setHeadphonesConnected(true));
  await app.press('Pink noise', 'radio');
  await app.press('Left', 'radio');
  await capture('speaker-check-pink-noise');
  await app.press('Band tone', 'radio');
  for (let step = 0; step < 5; step++) await app.press('Increase frequency');
  await capture('speaker-check-tone');
};

const tourDuringTake: Tour = async (app, capture) => {
  await app.open('/record');
  await app.press('Start recording');
  await app.press('Record in stereo');
  await app.press('Tools', 'tab');
  for (const title of ['Metronome', 'Tuner', 'Speaker check']) {
    await app.press(new RegExp(`^${title}`));
    await app.waitForText('Sound is off while a take is recording.');
    await capture(`${title.toLowerCase().replace(' ', '-')}-during-take`);
    await app.press('Back');
  }
};

export const tours = [tourMetronome, tourLongestBar, tourTuner, tourSpeakerCheck, tourDuringTake];
