import {
  createRoomNoiseSignal,
  createSignal,
  createSpeech,
  mixSignals,
  splitIntoBlocks,
  TEST_SAMPLE_RATE,
} from '@/dev/testing/signals';

import { CheckRun } from './CheckRun';

const BLOCK_SIZE = 2048;
const HAPTIC_DURATION_SEC = 0.06;
const MOTOR_DECAY_TIME_CONSTANT_SEC = 0.02;
/** Closer than the lamp can turn red again, since it holds red for 1.5 s. */
const HAPTIC_INTERVAL_SEC = 1.5;

const createRoom = (durationSec: number): Float32Array =>
  createRoomNoiseSignal({ durationSec, levelDb: -68 });

/** A vibration motor that taps repeatedly, as loud as the microphone beside it would hear it. */
function createHaptics(durationSec: number, motorHz: number): Float32Array {
  return createSignal({ durationSec, levelDb: -15 }, (timeSec) => {
    const decaySec = Math.max(0, (timeSec % HAPTIC_INTERVAL_SEC) - HAPTIC_DURATION_SEC);
    const envelope = Math.exp(-decaySec / MOTOR_DECAY_TIME_CONSTANT_SEC);
    return envelope * Math.sin(2 * Math.PI * motorHz * timeSec);
  });
}

function createRun() {
  const run = new CheckRun();
  const listener = { onSpectrum: jest.fn(), onFinish: jest.fn() };
  const push = (samples: Float32Array): void =>
    splitIntoBlocks(samples, BLOCK_SIZE).forEach((block) =>
      run.push(block, TEST_SAMPLE_RATE, listener),
    );
  return { run, push, ...listener };
}

test('the state changes once a second while nothing rings, not once a block', () => {
  const { run, push } = createRun();
  const onChange = jest.fn();
  run.state.subscribe(onChange);
  push(createRoom(5.5));
  expect(onChange).toHaveBeenCalledTimes(5);
});

test('blocks that arrive after the hold do not finish the run again', () => {
  const { run, push, onFinish } = createRun();
  push(createRoom(16));
  run.startHold();
  push(createRoom(5));
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('a second See results does not restart the hold', () => {
  const { run, push } = createRun();
  push(createRoom(16));
  run.startHold();
  push(createRoom(1.5));
  run.startHold();
  expect(run.state.getState()).toMatchObject({ phase: 'hold', remainingSec: 2 });
});

test.each([170, 235])('haptics from a %d Hz motor in every phase are not a band', (motorHz) => {
  const { run, push, onFinish } = createRun();
  const createBackground = (durationSec: number): Float32Array =>
    mixSignals(createRoom(durationSec), createHaptics(durationSec, motorHz));
  push(createBackground(15));
  push(mixSignals(createBackground(15), createSpeech({ durationSec: 15, levelDb: -30 })));
  run.startHold();
  push(createBackground(3));
  expect(onFinish).toHaveBeenCalledWith(expect.objectContaining({ status: 'measured', bands: [] }));
});
