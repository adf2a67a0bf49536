import type { AudioBuffer, AudioBufferSourceNode, BaseAudioContext } from 'react-native-audio-api';

/** A source that repeats every frame of `buffer`. The caller connects and starts it. */
export function createLoopNode(
  context: BaseAudioContext,
  buffer: AudioBuffer,
): AudioBufferSourceNode {
  const node = context.createBufferSource();
  node.buffer = buffer;
  node.loop = true;
  // The native engine truncates its default, duration × sampleRate, which can lose the last
  // frame on every repeat. It clamps a later end to the buffer's exact length.
  node.loopEnd = buffer.duration + 1;
  return node;
}
