import { AlphaType, ColorType, Skia, type SkImage } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useIsScreenActive } from '@/src/audio/useIsScreenActive';
import { createSilentLevelsDb, PLOT_POINT_COUNT } from '@/src/audio-ui/SpectrumTrace';
import { useDisposeReplaced } from '@/src/audio-ui/useDisposeReplaced';
import { useRedrawRequest } from '@/src/audio-ui/useRedrawRequest';

import type { AnalyzerRun, AnalyzerStatus } from './AnalyzerRun';
import { WATERFALL_ROW_COUNT, type Waterfall } from './Waterfall';

export type PlotMode = 'spectrum' | 'spectrogram';

export type PlotDrawing = {
  levelsDb: SharedValue<Float32Array>;
  peakLevelsDb: SharedValue<Float32Array>;
  waterfallImage: SharedValue<SkImage | null>;
  /** The status at the time of freezing; null while the plot is live. */
  frozenStatus: AnalyzerStatus | null;
  toggleFreeze: () => void;
  resetPeakHold: () => void;
};

const BYTES_PER_PIXEL = 4;

function createWaterfallImage(waterfall: Waterfall): SkImage | null {
  const data = Skia.Data.fromBytes(waterfall.getPixels());
  const image = Skia.Image.MakeImage(
    {
      width: PLOT_POINT_COUNT,
      height: WATERFALL_ROW_COUNT,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Premul,
    },
    data,
    PLOT_POINT_COUNT * BYTES_PER_PIXEL,
  );
  // The image holds its own reference to the bytes.
  data.dispose();
  return image;
}

/** Hands the newest frame of `run` to the UI thread, for the plot that `mode` shows. */
export function usePlotDrawing(run: AnalyzerRun, mode: PlotMode): PlotDrawing {
  const { plotData } = run;
  const levelsDb = useSharedValue(createSilentLevelsDb);
  const peakLevelsDb = useSharedValue(createSilentLevelsDb);
  const waterfallImage = useSharedValue<SkImage | null>(null);
  useDisposeReplaced(waterfallImage);
  const [frozenStatus, setFrozenStatus] = useState<AnalyzerStatus | null>(null);
  const isFrozen = frozenStatus !== null;
  const isDrawing = useIsScreenActive() && !isFrozen;

  // Worklets caches its copy of an array by identity, so each of these is a new array.
  const drawPeakHold = (): void => peakLevelsDb.set(plotData.peakLevelsDb.slice());
  const drawSpectrum = (): void => {
    levelsDb.set(plotData.trace.smoothedLevelsDb.slice());
    drawPeakHold();
  };
  const drawSpectrogram = (): void => waterfallImage.set(createWaterfallImage(plotData.waterfall));

  const requestRedraw = useRedrawRequest(() => {
    if (!isDrawing) return;
    if (mode === 'spectrum') drawSpectrum();
    else drawSpectrogram();
  });
  useEffect(() => {
    if (!isDrawing) return;
    requestRedraw();
    return run.frameCount.subscribe(requestRedraw);
  }, [run, mode, isDrawing, requestRedraw]);

  return {
    levelsDb,
    peakLevelsDb,
    waterfallImage,
    frozenStatus,
    toggleFreeze: () => {
      // Both plots freeze at the same instant, so the user can switch between them.
      drawSpectrum();
      drawSpectrogram();
      setFrozenStatus(isFrozen ? null : run.status.getState());
    },
    resetPeakHold: () => {
      plotData.resetPeakHold();
      drawPeakHold();
    },
  };
}
