import { fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { SimulatedStage } from '@/dev/stage/SimulatedStage';
import {
  completeRun,
  createQuietRoom,
  createSeededServices,
  emitSamples,
} from '@/dev/testing/checkFlows';
import { CELLAR, createResult, getCheckRecordsByKey } from '@/dev/testing/checkRecords';
import { createTestServices } from '@/dev/testing/createTestServices';
import {
  isScreenKeptAwake,
  pressControl,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import { createSilence, TEST_SAMPLE_RATE } from '@/dev/testing/signals';
import { getCaptureHub } from '@/src/audio/CaptureHub';

import { getResultStore } from './result/resultStore';

const NO_BAND_TEXT = 'No band appeared at this level';

async function startCheck(services = createTestServices()) {
  await renderApp('/', services);
  await pressControl('Start check');
  return services;
}

async function reachResult({ savedCount = 0, isFull = false } = {}) {
  const results = Array.from({ length: savedCount }, (_, index) => createResult(index + 1));
  const services = createSeededServices(getCheckRecordsByKey([CELLAR], results), { isFull });
  await completeRun(await startCheck(services));
  return services;
}

function renderHowl(durationSec) {
  const stage = new SimulatedStage(TEST_SAMPLE_RATE);
  stage.update({ gainDb: 2, isSpeaking: true });
  return stage.render(durationSec * TEST_SAMPLE_RATE);
}

const getSavedResults = (services) => getResultStore(services).state.getState().records;

describe('a run', () => {
  test('counts down by the audio that it has heard', async () => {
    const services = await startCheck();
    await emitSamples(services, createQuietRoom(4));
    expect(screen.getByLabelText('11 seconds left')).toBeOnTheScreen();
  });

  test('acceptance 12: the screen stays awake during a check, and no longer', async () => {
    const services = await startCheck();
    expect(isScreenKeptAwake()).toBe(true);
    await completeRun(services);
    expect(isScreenKeptAwake()).toBe(false);
  });

  test('Cancel returns to the start and releases the microphone', async () => {
    const { microphone } = await startCheck();
    await pressControl('Cancel');
    expect(screen).toHavePathname('/');
    expect(microphone.isRunning).toBe(false);
  });

  test('a howl turns the lamp red with one haptic, also in the quiet phase', async () => {
    const services = await startCheck();
    jest.mocked(impactAsync).mockClear();
    await emitSamples(services, renderHowl(8));
    expect(screen.getByText(/^Near feedback · 2\.\d\d\skHz$/)).toBeOnTheScreen();
    expect(impactAsync).toHaveBeenCalledTimes(1);
  });

  test('a howl is named with its fader', async () => {
    await completeRun(await startCheck(), { voice: renderHowl(8) });
    expect(screen.getByRole('heading', { name: 'about 2.5 kHz (harsh)' })).toBeOnTheScreen();
    expect(screen.getByText('Cut 2.5k by 3 dB, then check again')).toBeOnTheScreen();
  });

  test('a voice without ringing gives no band and the show level reminder', async () => {
    await completeRun(await startCheck());
    expect(screen.getByText(NO_BAND_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/Return to show level/)).toBeOnTheScreen();
  });

  test('without a voice it could not measure', async () => {
    await completeRun(await startCheck(), { voice: createQuietRoom(4) });
    expect(screen.getByText('Could not measure')).toBeOnTheScreen();
    expect(screen.getByText(/No voice was heard/)).toBeOnTheScreen();
  });

  test('with a dead microphone it could not measure', async () => {
    await emitSamples(await startCheck(), createSilence({ durationSec: 5 }));
    expect(screen.getByText('Could not measure')).toBeOnTheScreen();
    expect(screen.getByText(/microphone gave no sound/)).toBeOnTheScreen();
  });

  test('a denied microphone leads to the system settings', async () => {
    const services = createTestServices();
    services.microphone.permission = 'denied';
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await startCheck(services);
    await pressControl('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test('the permission prompt, which sends the app to the background, ends nothing', async () => {
    const services = createTestServices();
    jest.spyOn(services.microphone, 'requestPermission').mockReturnValue(new Promise(() => {}));
    await startCheck(services);
    await setAppState('background');
    services.microphone.permission = 'granted';
    await setAppState('active');

    await completeRun(services);

    expect(screen.getByText(NO_BAND_TEXT)).toBeOnTheScreen();
  });

  test('leaving the app ends it with a message', async () => {
    const services = await startCheck();
    await emitSamples(services, createQuietRoom(1));
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByText('Listening stopped')).toBeOnTheScreen();
    expect(services.microphone.isRunning).toBe(false);
  });

  test('a call ends it, and coming back from the call does not resume it', async () => {
    const services = await startCheck();
    await emitSamples(services, createQuietRoom(1));
    await runAndSettle(() => services.microphone.fail('interrupted'));
    await setAppState('background');
    await setAppState('active');
    expect(screen.getByText('Listening was interrupted')).toBeOnTheScreen();
    expect(services.microphone.isRunning).toBe(false);
  });

  test('Try again starts from the beginning', async () => {
    const services = await startCheck();
    await emitSamples(services, createQuietRoom(5));
    await runAndSettle(() => services.microphone.fail('interrupted'));
    await pressControl('Try again');
    await emitSamples(services, createQuietRoom(1));
    expect(screen.getByLabelText('14 seconds left')).toBeOnTheScreen();
  });

  test.each([
    ['/', 'Start check'],
    ['/voice', 'Record my voice'],
  ])('a running take disables the button on %s with the reason', async (url, buttonName) => {
    const services = await renderApp(url);
    const listener = { onBlock: jest.fn(), onFailure: jest.fn() };
    await runAndSettle(() => getCaptureHub(services).startTake({ channelCount: 2 }, listener));
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
    expect(screen.getByText(/A take is using the microphone/)).toBeOnTheScreen();
  });
});

describe('a new result', () => {
  test('is saved with its venue and notes, and survives a restart', async () => {
    const services = await reachResult({ isFull: true });
    fireEvent.changeText(screen.getByLabelText('Note'), 'Low ceiling');
    fireEvent.changeText(screen.getByLabelText('What you changed'), 'Moved the wedge');
    await pressControl('Save');
    screen.unmount();

    await renderApp('/results', createTestServices({ restartOf: services }));
    await pressControl(/^The Cellar, Today/);

    expect(screen.getByDisplayValue('Low ceiling')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Moved the wedge')).toBeOnTheScreen();
  });

  test('opens among the past results once saved, with the start behind it', async () => {
    const services = await reachResult();
    await pressControl('Save');
    expect(screen).toHavePathname(`/results/${getSavedResults(services)[0].id}`);
    await pressControl('Back');
    expect(screen).toHavePathname('/');
    expect(screen.getByText('Last check here')).toBeOnTheScreen();
  });

  test('asks for a venue at Save when none is chosen', async () => {
    await completeRun(await startCheck());
    await pressControl('Save');
    fireEvent.changeText(screen.getByLabelText('Venue name'), 'Town Hall');
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Town Hall' })).toBeOnTheScreen();
  });

  test('keeps its typed note while another venue is chosen', async () => {
    await reachResult();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Low ceiling');
    await pressControl(/Venue/);
    await pressControl(/^The Cellar/);
    expect(screen.getByDisplayValue('Low ceiling')).toBeOnTheScreen();
  });

  test('a double tap on the last free Save stores it once and offers no upgrade', async () => {
    const services = await reachResult({ savedCount: 2 });
    const saveButton = screen.getByRole('button', { name: 'Save' });
    await runAndSettle(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    expect(getSavedResults(services)).toHaveLength(3);
    expect(screen.queryByText(/You’ve used your/)).toBeNull();
  });

  test('a failed write is shown, keeps the note and can be repeated', async () => {
    const services = await reachResult();
    fireEvent.changeText(screen.getByLabelText('Note'), 'Low ceiling');
    services.keyValueStore.remainingWriteCount = 0;
    await pressControl('Save');
    expect(screen.getByText(/Could not save/)).toBeOnTheScreen();

    services.keyValueStore.remainingWriteCount = Infinity;
    await pressControl('Save');

    expect(getSavedResults(services)).toMatchObject([{ note: 'Low ceiling', sequenceNumber: 1 }]);
  });

  test('a note of 501 characters is refused with the limit', async () => {
    const services = await reachResult();
    fireEvent.changeText(screen.getByLabelText('Note'), 'x'.repeat(501));
    await pressControl('Save');
    expect(screen.getByText(/Shorten your text to 500 characters/)).toBeOnTheScreen();
    expect(getSavedResults(services)).toHaveLength(0);
  });

  test('says how many free saves remain', async () => {
    await reachResult({ savedCount: 2 });
    expect(screen.getByText('1 save left · 3 free saves in total')).toBeOnTheScreen();
  });

  test('acceptance 2: after 3 saves and a delete, Save shows the upgrade sheet', async () => {
    const services = await renderApp('/', createSeededServices(getCheckRecordsByKey([CELLAR], [])));
    for (let saveIndex = 0; saveIndex < 3; saveIndex++) {
      await pressControl('Start check');
      await completeRun(services);
      await pressControl('Save');
      if (saveIndex < 2) await pressControl('Back');
    }
    await pressControl('Delete result');
    await pressControl('Delete');

    await pressControl('Start check');
    await completeRun(services);
    await pressControl('Save');

    expect(await screen.findByText('You’ve used your 3 free saves')).toBeOnTheScreen();
    await pressControl('Not now');
    expect(getSavedResults(services)).toHaveLength(2);
  });

  test('a purchase completes the blocked Save with nothing retyped', async () => {
    const services = await reachResult({ savedCount: 3 });
    fireEvent.changeText(screen.getByLabelText('Note'), 'Low ceiling');
    await pressControl('Save');
    await pressControl(/Get Full version/);
    expect(getSavedResults(services)[0]).toMatchObject({ note: 'Low ceiling', sequenceNumber: 4 });
  });

  test.each([
    ['Close', () => pressControl('Close')],
    ['the system’s back action', () => runAndSettle(() => router.back())],
    ['Check again', () => pressControl('Check again')],
  ])('%s asks first, and Keep stays on the result', async (_name, leave) => {
    await reachResult();
    await leave();
    await pressControl('Keep');
    expect(screen.getByText(NO_BAND_TEXT)).toBeOnTheScreen();
  });

  test('Discard after Close returns to the start', async () => {
    await reachResult();
    await pressControl('Close');
    await pressControl('Discard');
    expect(screen).toHavePathname('/');
  });

  test('Discard after Check again starts a new run at the same venue', async () => {
    await reachResult();
    await pressControl('Check again');
    await pressControl('Discard');
    expect(screen.getByRole('heading', { name: 'The Cellar' })).toBeOnTheScreen();
    expect(screen.getByLabelText('15 seconds left')).toBeOnTheScreen();
  });
});
