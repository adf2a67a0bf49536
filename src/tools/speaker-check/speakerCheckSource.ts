import { createLoopNode } from '@/src/audio/createLoopNode';
import type { SoundFactory } from '@/src/audio/SoundPlayer';
import type { UserSettings } from '@/src/storage/userSettings';

import { renderPinkNoise, renderSweep, renderTone } from './testSignals';

export type Signal = UserSettings['speakerCheckSignal'];
export type Side = UserSettings['speakerCheckSide'];
export type SpeakerCheckSetup = { signal: Signal; side: Side; toneHz: number };

const CHANNEL_INDICES: Record<Side, number[]> = { left: [0], both: [0, 1], right: [1] };

/** The sweep and the noise are slow to render, and a change of side needs them again. */
const renderedSignals = new Map<string, Float32Array>();

function getSamples({ signal, toneHz }: SpeakerCheckSetup, sampleRate: number): Float32Array {
  if (signal === 'tone') return renderTone(toneHz, sampleRate);
  const key = `${signal}/${sampleRate}`;
  const render = signal === 'sweep' ? renderSweep : renderPinkNoise;
  const samples = renderedSignals.get(key) ?? render(sampleRate);
  renderedSignals.set(key, samples);
  return samples;
}

/**
 * Loops the signal in a stereo buffer whose other side is silent; a panner would make one side
 * louder than both. `onStart` receives a reader of the time played, on the audio clock.
 */
export function createSpeakerCheckSound(
  setup: SpeakerCheckSetup,
  onStart: (getElapsedSec: () => number) => void,
): SoundFactory {
  return (context) => {
    const samples = getSamples(setup, context.sampleRate);
    const buffer = context.createBuffer(2, samples.length, context.sampleRate);
    CHANNEL_INDICES[setup.side].forEach((index) => buffer.getChannelData(index).set(samples));
    const node = createLoopNode(context, buffer);

    return (_context, output, startTimeSec) => {
      node.connect(output);
      node.start(startTimeSec);
      onStart(() => context.currentTime - startTimeSec);
      return { stop: (stopTimeSec) => node.stop(stopTimeSec) };
    };
  };
}
