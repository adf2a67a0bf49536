import { readFileSync } from 'node:fs';

import { OfflineAudioContext } from 'node-web-audio-api';
import type { BaseAudioContext } from 'react-native-audio-api';

export const OFFLINE_SAMPLE_RATE = 48000;

export type OfflineAudio = {
  context: BaseAudioContext;
  /** Renders what has been scheduled. A context renders once. */
  render: () => Promise<{ left: Float32Array; right: Float32Array }>;
};

/** Also decodes a file by its path, as the phone's context does. */
class FileDecodingContext extends OfflineAudioContext {
  override decodeAudioData(input: ArrayBuffer | string): Promise<AudioBuffer> {
    const bytes = typeof input === 'string' ? Uint8Array.from(readFileSync(input)).buffer : input;
    return super.decodeAudioData(bytes);
  }
}

/** A real Web Audio graph, typed as the phone's context, whose subset of the standard it has. */
export function createOfflineAudio(durationSec: number): OfflineAudio {
  const frameCount = Math.round(durationSec * OFFLINE_SAMPLE_RATE);
  const context = new FileDecodingContext(2, frameCount, OFFLINE_SAMPLE_RATE);
  return {
    context: context as FileDecodingContext & BaseAudioContext,
    render: async () => {
      const buffer = await context.startRendering();
      const [left, right] = [0, 1].map((index) => Float32Array.from(buffer.getChannelData(index)));
      return { left: left!, right: right! };
    },
  };
}
