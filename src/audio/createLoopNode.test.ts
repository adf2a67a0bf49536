import { createOfflineAudio, OFFLINE_SAMPLE_RATE } from '@/dev/testing/offlineAudio';

import { createLoopNode } from './createLoopNode';

test('the loop end, truncated as the native engine does, includes the last frame', () => {
  const frameCount = 261820;
  const { context } = createOfflineAudio(1);
  const buffer = context.createBuffer(1, frameCount, OFFLINE_SAMPLE_RATE);
  expect(Math.trunc(buffer.duration * OFFLINE_SAMPLE_RATE)).toBe(frameCount - 1);

  const { loopEnd } = createLoopNode(context, buffer);

  expect(Math.trunc(loopEnd * OFFLINE_SAMPLE_RATE)).toBeGreaterThanOrEqual(frameCount);
});
