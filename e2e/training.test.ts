import type { AppPage } from './support/AppPage';
import { setUpAppPage } from './support/setUpAppPage';

let app: AppPage;

setUpAppPage((newApp) => {
  app = newApp;
});

/** Call before `open`: feeds everything that reaches the loudspeaker to `window.outputMeter`. */
async function installOutputMeter(): Promise<void> {
  await app.page.addInitScript(`
    const { connect } = AudioNode.prototype;
    AudioNode.prototype.connect = function (destination) {
      if (destination instanceof AudioDestinationNode) {
        connect.call(this, (window.outputMeter ??= this.context.createAnalyser()));
      }
      return connect.call(this, destination);
    };
  `);
}

async function waitForOutput(isAudible: boolean): Promise<void> {
  await app.page.waitForFunction(`(() => {
    const samples = new Float32Array(2048);
    window.outputMeter?.getFloatTimeDomainData(samples);
    return samples.some((sample) => Math.abs(sample) > 0.001) === ${isAudible};
  })()`);
}

test('the bundled track sounds in A/B until the screen is left', async () => {
  await installOutputMeter();
  await app.open('/train');
  await app.press(/^A\/B comparison/);
  await app.press('Play');
  await waitForOutput(true);

  await app.press('Check', 'tab');

  await waitForOutput(false);
});

test('a missed band leads to A/B, and back from there is the Train screen', async () => {
  await app.open('/train');
  await app.press('Start quiz');
  // No band is asked twice in a row, so the same answer is wrong at least five times.
  for (let index = 0; index < 10; index++) {
    await app.press('1 kHz');
    await app.press(/^(Next|See score)$/);
  }
  await app.press(/You answered/);
  await app.waitForText('A/B comparison');
  await app.press('Back');

  await app.waitForText('1 free set left today');
});
