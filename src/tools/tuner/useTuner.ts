import { useEffect, useRef, useState } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { useListening, type Listening } from '@/src/audio/useListening';

import { TunerAnalyzer } from './TunerAnalyzer';

/** The frequency to show, or null. A store, so that a reading renders the display alone. */
export type ReadingStore = StoreApi<number | null>;

/** The note's fade-out and the room's echo of it still reach the microphone for this long. */
const RESUME_DELAY_SEC = 0.4;

/**
 * Listens for a pitch. While `isPaused` the microphone keeps running and its samples are dropped,
 * because stopping it would restart the iOS audio engine under the note that is sounding.
 */
export function useTuner(isPaused: boolean): Listening & { readingStore: ReadingStore } {
  const [readingStore] = useState(() => createStore<number | null>(() => null));
  const analyzerRef = useRef<TunerAnalyzer | null>(null);
  const remainingDelaySecRef = useRef(0);

  function handleSamples(samples: Float32Array, sampleRate: number): void {
    if (isPaused) {
      remainingDelaySecRef.current = RESUME_DELAY_SEC;
    } else if (remainingDelaySecRef.current > 0) {
      remainingDelaySecRef.current -= samples.length / sampleRate;
    } else {
      if (analyzerRef.current?.sampleRate !== sampleRate) {
        analyzerRef.current = new TunerAnalyzer(sampleRate, (hz) => readingStore.setState(hz));
      }
      analyzerRef.current.push(samples);
    }
  }

  const listening = useListening({ onSamples: handleSamples });
  useEffect(() => {
    analyzerRef.current = null;
    readingStore.setState(null);
  }, [isPaused, listening.isListening, readingStore]);

  return { ...listening, readingStore };
}
