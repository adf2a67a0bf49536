import { useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Spectrum } from '@/src/dsp/spectrum/Spectrum';

import { createSilentLevelsDb, SpectrumTrace } from './SpectrumTrace';
import { useRedrawRequest } from './useRedrawRequest';

export type LiveSpectrum = {
  /** For SpectrumPlot. */
  levelsDb: SharedValue<Float32Array>;
  /** Call after every block. It causes no React render, and only the newest spectrum is drawn. */
  showSpectrum: (spectrum: Spectrum) => void;
};

export function useLiveSpectrum(): LiveSpectrum {
  const [trace] = useState(() => new SpectrumTrace());
  const spectrumRef = useRef<Spectrum | null>(null);
  const levelsDb = useSharedValue(createSilentLevelsDb);

  const requestRedraw = useRedrawRequest(() => {
    trace.update(spectrumRef.current!);
    // Worklets caches its copy of an array by identity, so a reused array would never change.
    levelsDb.set(trace.smoothedLevelsDb.slice());
  });

  return {
    levelsDb,
    showSpectrum: (spectrum) => {
      spectrumRef.current = spectrum;
      requestRedraw();
    },
  };
}
