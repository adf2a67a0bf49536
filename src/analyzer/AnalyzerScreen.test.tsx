import { Skia, type SkPoint } from '@shopify/react-native-skia';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestServices, type TestServices } from '@/dev/testing/createTestServices';
import {
  advanceTime,
  isScreenKeptAwake,
  pressControl,
  renderApp,
  runAndSettle,
  setAppState,
} from '@/dev/testing/renderApp';
import {
  amplifySignal,
  concatenateSignals,
  createPianoNote,
  createRoomNoiseSignal,
  createSilence,
  createSine,
  mixSignals,
} from '@/dev/testing/signals';
import { getCaptureHub } from '@/src/audio/CaptureHub';
import { convertDbToY } from '@/src/audio-ui/SpectrumTrace';
import { convertAxisPositionToHz, convertHzToAxisPosition } from '@/src/dsp/logFrequencyAxis';
import { darkPalette } from '@/src/theme/palettes';

const PLOT_SIZE = { width: 360, height: 330 };
const REDRAW_DURATION_MS = 100;

let services: TestServices;

afterEach(() => jest.restoreAllMocks());

/** Jest has no layout engine, so the plot is told its size. */
async function layOutPlot(): Promise<void> {
  const chart = screen.getByRole('img', { name: /^Spectr/ });
  const plot = chart.find((node) => node.props.onLayout !== undefined);
  await runAndSettle(() => fireEvent(plot, 'layout', { nativeEvent: { layout: PLOT_SIZE } }));
  await advanceTime(REDRAW_DURATION_MS);
}

async function openAnalyzer(): Promise<void> {
  services = await renderApp('/analyze');
  await layOutPlot();
}

/** Delivers `signal` over room noise without a pause between blocks, as after a stall. */
async function emitSignal(signal: Float32Array): Promise<void> {
  const durationSec = signal.length / services.microphone.sampleRate;
  const noise = createRoomNoiseSignal({ durationSec, levelDb: -70 });
  await runAndSettle(() => services.microphone.emit(mixSignals(signal, noise)));
  await advanceTime(REDRAW_DURATION_MS);
}

const emitTone = (frequencyHz: number): Promise<void> =>
  emitSignal(createSine({ frequencyHz, durationSec: 2 }));
const emitRoomNoise = (durationSec = 1): Promise<void> =>
  emitSignal(createSilence({ durationSec }));

function findSkiaElements(type: string, color: string) {
  return screen.root.findAll((node) => node.type === type && node.props.color === color);
}

function getRedLinePositions(): number[] {
  return findSkiaElements('skLine', darkPalette.red).map(
    (line) => line.props.p1.x / PLOT_SIZE.width,
  );
}

function getHighestPoint(color: string): SkPoint {
  const path = findSkiaElements('skPath', color)[0]!.props.path.get();
  const points: SkPoint[] = Array.from({ length: path.countPoints() }, (_, index) =>
    path.getPoint(index),
  );
  return points.reduce((highest, point) => (point.y < highest.y ? point : highest));
}

/** The line of `color` peaks at the level of the test tones, within one bin of `frequencyHz`. */
function expectLineToPeakAt(color: string, frequencyHz: number): void {
  const { x, y } = getHighestPoint(color);
  expect(Math.abs(convertAxisPositionToHz(x / PLOT_SIZE.width) - frequencyHz)).toBeLessThan(12);
  expect(Math.abs(y - convertDbToY(-20, PLOT_SIZE.height))).toBeLessThan(6);
}

describe('feedback', () => {
  beforeEach(openAnalyzer);

  test('acceptance 7: a steady 1 kHz tone gets a red line and is named', async () => {
    await emitTone(1000);

    expect(getRedLinePositions()).toEqual([expect.closeTo(convertHzToAxisPosition(1000), 2)]);
    expect(screen.getByText('1,000 Hz')).toBeOnTheScreen();
    expect(screen.getByText('B5 · fader 1k')).toBeOnTheScreen();
  });

  test('acceptance 7: a piano note is drawn and never gets a red line', async () => {
    await emitSignal(createPianoNote({ frequencyHz: 440, durationSec: 3 }));

    expectLineToPeakAt(darkPalette.text, 440);
    expect(getRedLinePositions()).toEqual([]);
    expect(screen.getByText('No feedback so far')).toBeOnTheScreen();
  });

  test('acceptance 8: a 100 Hz tone is drawn without a red line', async () => {
    await emitSignal(createSine({ frequencyHz: 100, durationSec: 3 }));

    expectLineToPeakAt(darkPalette.green, 100);
    expect(getRedLinePositions()).toEqual([]);
    expect(screen.getByText('No feedback so far')).toBeOnTheScreen();
  });

  test('feedback is announced to screen readers', async () => {
    await emitTone(2500);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Feedback at 2,500 hertz',
    );
  });

  test('the app’s own tone is labelled and gets no red line', async () => {
    await pressControl('Play A');
    await emitTone(440);

    expect(screen.getByText('Your tone A4')).toBeOnTheScreen();
    expect(screen.getByText('No feedback so far')).toBeOnTheScreen();
  });

  test('clipping shows a banner, which goes away by itself', async () => {
    await emitSignal(amplifySignal(createSine({ frequencyHz: 100, durationSec: 0.2 }), 30));
    expect(screen.getByText(/^Clipping/)).toBeOnTheScreen();

    await emitRoomNoise(3.5);
    expect(screen.queryByText(/^Clipping/)).toBeNull();
  });
});

describe('drawing', () => {
  beforeEach(openAnalyzer);

  test('after a 2 s stall every block is analyzed and only the newest is drawn', async () => {
    const createPath = jest.spyOn(Skia.Path, 'Polygon');

    await emitSignal(
      concatenateSignals(
        createSine({ frequencyHz: 2500, durationSec: 1.7 }),
        createSine({ frequencyHz: 400, durationSec: 0.3 }),
      ),
    );

    expect(screen.getByText('2,500 Hz')).toBeOnTheScreen();
    expectLineToPeakAt(darkPalette.green, 400);
    // One path for the current line and one for the peak hold.
    expect(createPath).toHaveBeenCalledTimes(2);
  });

  test('the spectrogram frees each image soon after it is replaced', async () => {
    await pressControl('Spectrogram', 'radio');
    await layOutPlot();
    const createImage = jest.spyOn(Skia.Image, 'MakeImage');

    for (let index = 0; index < 5; index++) await emitRoomNoise(0.1);

    const disposalStates = createImage.mock.results.map(({ value }) => value.ref.isDeleted());
    expect(disposalStates).toEqual([true, true, true, false, false]);
  });

  test('the peak hold lasts until it is reset', async () => {
    await emitTone(400);
    await emitRoomNoise();
    expectLineToPeakAt(darkPalette.text, 400);

    await pressControl('Reset peak hold');
    await emitRoomNoise();

    expect(getHighestPoint(darkPalette.text).y).toBeGreaterThan(
      convertDbToY(-60, PLOT_SIZE.height),
    );
  });

  test('Freeze stops the drawing but not the detection', async () => {
    await emitTone(100);
    await pressControl('Freeze');

    await emitTone(400);

    expectLineToPeakAt(darkPalette.green, 100);
    expect(getRedLinePositions()).toEqual([]);
    expect(screen.getByText('400 Hz')).toBeOnTheScreen();
  });

  test('Unfreeze returns to the live spectrum', async () => {
    await pressControl('Freeze');
    await emitTone(400);

    await pressControl('Unfreeze');
    await advanceTime(REDRAW_DURATION_MS);

    expectLineToPeakAt(darkPalette.green, 400);
  });

  test('the chosen instrument is explained, also after a restart', async () => {
    await pressControl('Instrument: All');
    await pressControl('Vocals', 'menuitem');
    screen.unmount();

    await renderApp('/analyze', createTestServices({ restartOf: services }));

    expect(screen.getByText('Clarity · 2 kHz to 5 kHz')).toBeOnTheScreen();
  });
});

describe('feedback log', () => {
  beforeEach(openAnalyzer);

  test('it lists a squeal that is over, with its time and count', async () => {
    jest.setSystemTime(new Date(2027, 0, 8, 21, 5, 30));
    await emitTone(2500);
    await emitRoomNoise();

    await pressControl(/Feedback log/);

    expect(screen.getByText('21:05:30')).toBeOnTheScreen();
    expect(screen.getByText('1 time')).toBeOnTheScreen();
  });

  test('the same capture continues while it is open', async () => {
    const { capture } = services.microphone;
    await pressControl(/Feedback log/);

    await emitTone(630);

    expect(services.microphone.capture).toBe(capture);
    expect(screen.getByText('630 Hz')).toBeOnTheScreen();
    expect(isScreenKeptAwake()).toBe(true);
  });

  test('Clear empties it after a confirmation', async () => {
    await emitTone(630);
    await pressControl(/Feedback log/);

    await pressControl('Clear log');
    await pressControl('Clear');

    expect(screen.getByRole('heading', { name: 'No feedback so far' })).toBeOnTheScreen();
  });
});

describe('microphone', () => {
  test('another tab stops it and lets the screen sleep; the log survives', async () => {
    await openAnalyzer();
    await emitTone(630);

    await pressControl('Tools', 'tab');
    expect(services.microphone.isRunning).toBe(false);
    expect(isScreenKeptAwake()).toBe(false);

    await pressControl('Analyze', 'tab');
    expect(services.microphone.isRunning).toBe(true);
    const logRow = screen.getByRole('button', { name: 'Feedback log' });
    expect(within(logRow).getByText('1')).toBeOnTheScreen();
  });

  test('locking the phone stops it, and it resumes without the old red line', async () => {
    await openAnalyzer();
    await emitTone(630);

    await setAppState('background');
    expect(services.microphone.isRunning).toBe(false);

    await setAppState('active');
    expect(services.microphone.isRunning).toBe(true);
    expect(getRedLinePositions()).toEqual([]);
  });

  test('a denied permission leads to Settings', async () => {
    services = createTestServices();
    services.microphone.permission = 'denied';
    await renderApp('/analyze', services);
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('after an interruption Try again listens again', async () => {
    await openAnalyzer();
    await runAndSettle(() => services.microphone.fail('interrupted'));
    expect(screen.getByText('Listening was interrupted')).toBeOnTheScreen();

    await pressControl('Try again');
    await emitTone(630);

    expect(screen.getByText('630 Hz')).toBeOnTheScreen();
  });

  test('a microphone that delivers nothing is reported', async () => {
    await openAnalyzer();
    await advanceTime(5000);
    expect(screen.getByText('No sound from the microphone')).toBeOnTheScreen();
  });

  test('during a take it finds feedback, and the note buttons are disabled', async () => {
    await openAnalyzer();
    const takeListener = { onBlock: jest.fn(), onFailure: jest.fn() };
    await runAndSettle(
      () => void getCaptureHub(services).startTake({ channelCount: 2 }, takeListener),
    );

    await emitTone(630);

    expect(screen.getByText('630 Hz')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play C' })).toBeDisabled();
  });
});
