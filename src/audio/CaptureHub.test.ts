import { FakeMicrophone } from '@/dev/fakes/FakeMicrophone';

import { CaptureHub } from './CaptureHub';

jest.useFakeTimers();

const SIGNAL = new Float32Array(2048).fill(0.1);
const createListener = () => ({ onBlock: jest.fn(), onFailure: jest.fn() });

async function startListening() {
  const microphone = new FakeMicrophone();
  const hub = new CaptureHub(microphone);
  const listener = createListener();
  const stopListening = hub.listen(listener);
  await jest.advanceTimersByTimeAsync(0);
  return { microphone, hub, listener, stopListening };
}

test('the microphone stops when its last listener leaves', async () => {
  const { microphone, hub, stopListening } = await startListening();
  const stopSecondListener = hub.listen(createListener());
  stopListening();
  await jest.advanceTimersByTimeAsync(0);
  expect(microphone.isRunning).toBe(true);
  stopSecondListener();
  await jest.advanceTimersByTimeAsync(0);
  expect(microphone.isRunning).toBe(false);
});

test('a listening screen receives the blocks of a take', async () => {
  const { microphone, hub, listener } = await startListening();
  await hub.startTake({ channelCount: 2 }, createListener());
  microphone.emit(SIGNAL);
  expect(listener.onBlock.mock.calls[0][0].channels).toHaveLength(2);
});

test('screens that come and go never restart a take’s capture', async () => {
  const { microphone, hub, stopListening } = await startListening();
  await hub.startTake({ channelCount: 1 }, createListener());
  const { capture } = microphone;
  stopListening();
  hub.listen(createListener());
  await jest.advanceTimersByTimeAsync(0);
  expect(microphone.capture).toBe(capture);
});

test('listening returns to mono after a take', async () => {
  const { microphone, hub } = await startListening();
  await hub.startTake({ channelCount: 2 }, createListener());
  await hub.stopTake();
  expect(microphone.capture.options).toEqual({ channelCount: 1 });
  expect(hub.isTakeRunning.getState()).toBe(false);
});

test('a failure reaches the take and the screens once, and no block follows it', async () => {
  const { microphone, hub, listener } = await startListening();
  const takeListener = createListener();
  await hub.startTake({ channelCount: 1 }, takeListener);
  microphone.fail('interrupted');
  microphone.fail('error');
  microphone.emit(SIGNAL);
  for (const { onFailure, onBlock } of [listener, takeListener]) {
    expect(onFailure.mock.calls).toEqual([['interrupted']]);
    expect(onBlock).not.toHaveBeenCalled();
  }
});

test('a screen that throws does not hide a block from the take', async () => {
  const { microphone, hub, listener } = await startListening();
  const takeListener = createListener();
  await hub.startTake({ channelCount: 1 }, takeListener);
  listener.onBlock.mockImplementation(() => {
    throw new Error('onBlock failed.');
  });
  expect(() => microphone.emit(SIGNAL)).toThrow();
  expect(takeListener.onBlock).toHaveBeenCalledTimes(1);
});

describe('the watchdog', () => {
  test('reports four seconds without a block', async () => {
    const { listener } = await startListening();
    await jest.advanceTimersByTimeAsync(3999);
    expect(listener.onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(listener.onFailure).toHaveBeenCalledWith('no-signal');
  });

  test('reports four seconds of exact zeros', async () => {
    const { microphone, listener } = await startListening();
    microphone.emit(new Float32Array(4.1 * microphone.sampleRate));
    expect(listener.onFailure).toHaveBeenCalledWith('no-signal');
  });

  test('accepts a room that is merely quiet', async () => {
    const { microphone, listener } = await startListening();
    microphone.emit(new Float32Array(5 * microphone.sampleRate).fill(1e-6));
    expect(listener.onFailure).not.toHaveBeenCalled();
  });

  test('accepts a paused microphone', async () => {
    const { microphone, listener } = await startListening();
    microphone.pressControl('pause');
    await jest.advanceTimersByTimeAsync(60_000);
    expect(listener.onFailure).not.toHaveBeenCalled();
  });
});
