import type { AppPage } from './support/AppPage';
import { setUpAppPage } from './support/setUpAppPage';

let app: AppPage;

setUpAppPage(async (newApp) => {
  app = newApp;
  await app.open('/tools');
});

test('the Metronome counts a lengthened bar on a running audio clock', async () => {
  await app.press(/^Metronome/);
  await app.press('Start');
  await app.press('Increase beats per bar');

  await app.page.getByRole('img', { name: 'Beat 5 of 5' }).waitFor();
});

test('the Tuner reads a tone in the room', async () => {
  await app.press(/^Tuner/);
  await app.updateStage({ toneHz: 445 });

  await app.waitForText('20 cents sharp');
});

test('the Speaker check’s sweep rises past 1 kHz', async () => {
  await app.press(/^Speaker check/);
  await app.press('Start');

  await app.waitForText(/^kHz$/);
});
