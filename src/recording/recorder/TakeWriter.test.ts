import {
  convertToFloats,
  createPcmNoise,
  createRecordingServices,
  decodeTake,
  flushPromises,
  listTakes,
  LOW_SAMPLE_RATE,
} from '@/dev/testing/recordingFixtures';

import { TakeWriter } from './TakeWriter';
import { getTakeLibrary } from '../takes/TakeLibrary';

const BLOCK_FRAME_COUNT = 1000;
const signals = [1, 2].map((seed) => createPcmNoise(10 * BLOCK_FRAME_COUNT, seed));

async function openWriter(partFrameCount: number) {
  const services = createRecordingServices();
  const onHalt = jest.fn();
  const writer = new TakeWriter({
    library: getTakeLibrary(services),
    getFreeByteCount: () => Infinity,
    getMaxDurationSec: () => Infinity,
    onProgress: () => {},
    onHalt,
    maxPartByteCount: 4 * partFrameCount,
  });
  await writer.open({ channels: 2, sampleRate: LOW_SAMPLE_RATE });
  const pushSignals = () => {
    for (let start = 0; start < signals[0].length; start += BLOCK_FRAME_COUNT) {
      const channels = signals.map((signal) =>
        convertToFloats(signal.subarray(start, start + BLOCK_FRAME_COUNT)),
      );
      writer.push({ channels, sampleRate: LOW_SAMPLE_RATE });
    }
  };
  const listParts = () =>
    [...listTakes(services)].sort((first, second) => first.sequenceNumber - second.sequenceNumber);
  return { services, writer, onHalt, pushSignals, listParts };
}

test.each([3333, 4000, 5000, 9999])(
  'rollover every %i frames drops no frame',
  async (partFrameCount) => {
    const { services, writer, pushSignals, listParts } = await openWriter(partFrameCount);
    pushSignals();
    await writer.close('user');

    const parts = listParts().map((take) => decodeTake(services, take).channels);
    expect(parts).toHaveLength(Math.ceil(signals[0].length / partFrameCount));
    const joinChannel = (index: number) =>
      Int16Array.from(parts.flatMap((part) => [...part[index]]));
    expect([joinChannel(0), joinChannel(1)]).toEqual(signals);
  },
);

test('parts are named after the first one', async () => {
  const { writer, pushSignals, listParts } = await openWriter(6000);
  pushSignals();
  await writer.close('user');
  expect(listParts()).toMatchObject([
    { title: 'Take 1', stopReason: 'continued' },
    { title: 'Take 1, part 2', stopReason: 'user' },
  ]);
});

test('a part that cannot be listed halts the take and keeps the earlier part', async () => {
  const { services, onHalt, pushSignals, listParts } = await openWriter(6000);
  services.keyValueStore.remainingWriteCount = 1;
  pushSignals();
  await flushPromises();
  expect(onHalt).toHaveBeenCalledWith('write-error');
  expect(listParts()).toMatchObject([{ durationSec: 6000 / LOW_SAMPLE_RATE }]);
});
