import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, DeviceEventEmitter, Share } from 'react-native';

import { SimulatedStage } from '@/dev/stage/SimulatedStage';
import { createTestServices } from '@/dev/testing/createTestServices';
import {
  advanceTime,
  isScreenKeptAwake,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import { getCaptureHub } from '@/src/audio/CaptureHub';
import { createSeededRandom } from '@/src/dsp/random';

/** Set RANDOM_WALK_SEED to explore other walks. */
const FIRST_SEED = Number(process.env.RANDOM_WALK_SEED ?? 1);
const STEP_COUNT = 60;
const EVENT_PROBABILITY = 0.3;
const FADE_OUT_WAIT_MS = 500;
const CONTROL_ROLES = /^(button|radio|menuitem)$/;
const TYPED_TEXTS = ['', '  The   Cellar ', '下北沢 🎸', '../take', 'x'.repeat(501)];
const ENTRY_PATHS = ['/check', '/analyze', '/record', '/train', '/tools/metronome', '/tools/tuner'];
const LISTENING_PATHS = /^\/(check|voice|analyze|tools\/tuner)/;
const LONG_LISTENING_PATHS = /^\/(check|voice)/;
const SOUNDING_PATHS = /^\/(analyze|record|quiz|train\/|tools\/)/;

const stage = new SimulatedStage(48000);
stage.update({ isSpeaking: true, gainDb: -1 });
const STAGE_SAMPLES = stage.render(16 * 48000);
const SHORT_SAMPLES = STAGE_SAMPLES.subarray(0, 48000);

/** What can happen to the app besides a tap, by name. */
function createEvents(services, pickRandom) {
  const { microphone, audioOutput, audioRoute, billing, keyValueStore, fileStore } = services;
  const pickFailure = (failingValue, workingValue) =>
    pickRandom([failingValue, workingValue, workingValue]);
  return {
    call: () => {
      microphone.fail('interrupted');
      audioOutput.interrupt();
    },
    inputChange: () => microphone.fail('input-changed'),
    permission: () => (microphone.permission = pickFailure('denied', 'granted')),
    microphoneStart: () => (microphone.isStartFailing = pickFailure(true, false)),
    headphones: () => audioRoute.setHeadphonesConnected(!audioRoute.route.isHeadphones),
    storageRead: () => (keyValueStore.isReadFailing = pickFailure(true, false)),
    storageWrite: () => (keyValueStore.remainingWriteCount = pickFailure(0, Infinity)),
    fileWrite: () => (fileStore.remainingWriteCount = pickFailure(2, Infinity)),
    store: () => (billing.failMode = pickRandom(['refused', 'unreachable', null])),
    backButton: () => DeviceEventEmitter.emit('hardwareBackPress'),
    link: () => router.navigate(pickRandom(ENTRY_PATHS)),
  };
}

/** Performs one random step and returns its description. */
async function performStep(services, random) {
  const pickRandom = (values) => values[Math.floor(random() * values.length)];
  if (AppState.currentState === 'background' || random() < 0.04) {
    await setAppState(AppState.currentState === 'background' ? 'active' : 'background');
    return AppState.currentState;
  }
  if (random() < EVENT_PROBABILITY) {
    const [name, triggerEvent] = pickRandom(Object.entries(createEvents(services, pickRandom)));
    await runAndSettle(triggerEvent);
    return name;
  }
  const [field] = screen.queryAllByPlaceholderText(/./);
  if (field) fireEvent.changeText(field, pickRandom(TYPED_TEXTS));
  const control = pickRandom(screen.queryAllByRole(CONTROL_ROLES));
  const description = `press ${control.props.accessibilityLabel ?? 'row'}`;
  await runAndSettle(() => fireEvent.press(control));
  return description;
}

function findViolations(services) {
  const isForeground = AppState.currentState === 'active';
  const path = screen.getPathname();
  const isTakeRunning = getCaptureHub(services).isTakeRunning.getState();
  const mayListen = isTakeRunning || (isForeground && LISTENING_PATHS.test(path));
  const maySound = !isTakeRunning && isForeground && SOUNDING_PATHS.test(path);
  return [
    screen.queryByText('Something went wrong') && `crash at ${path}`,
    services.microphone.isRunning && !mayListen && `microphone running at ${path}`,
    services.audioOutput.leaseCount > 0 && !maySound && `sound playing at ${path}`,
    isScreenKeptAwake() && !isForeground && !isTakeRunning && `screen held awake at ${path}`,
  ].filter(Boolean);
}

beforeAll(() => jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' }));

test.each(ENTRY_PATHS.map((path, index) => ({ path, seed: FIRST_SEED + index })))(
  'a random walk from $path never crashes or leaves audio running',
  async ({ path, seed }) => {
    const random = createSeededRandom(seed);
    // The quiz draws its questions from Math.random.
    jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(seed));
    const services = await renderApp(path, createTestServices({ isFull: seed % 2 === 0 }));
    const steps = [];
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      steps.push(await performStep(services, random));
      const samples = LONG_LISTENING_PATHS.test(screen.getPathname())
        ? STAGE_SAMPLES
        : SHORT_SAMPLES;
      await runAndSettle(() => services.microphone.emit(samples));
      await advanceTime(FADE_OUT_WAIT_MS);
      const lastSteps = steps.slice(-5).join(', ');
      expect(findViolations(services).map((text) => `${text} after ${lastSteps}`)).toEqual([]);
    }
  },
);
