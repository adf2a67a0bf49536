import { useMemo, type ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useServices } from '@/src/services/ServicesContext';
import type { FileStore } from '@/src/storage/FileStore';
import { usePalette } from '@/src/theme/usePalette';

import { readWaveform } from '../wav/peaksFile';
import { BAR_PITCH, BAR_WIDTH, createWaveformPath } from '../waveformPath';

type TakeWaveformProps = {
  audioPath: string;
  playedFraction: number;
  width: number;
  height: number;
};

/** Space at the left and right in which the playhead's dots can overhang. */
export const WAVEFORM_INSET = 10;
const PLAYHEAD_INSET = 11;
const UNPLAYED_OPACITY = 0.5;

/** A take still plays without its peaks file. */
function readBars(fileStore: FileStore, audioPath: string, barCount: number): number[] {
  try {
    return readWaveform(fileStore, audioPath, barCount);
  } catch {
    return [];
  }
}

export function TakeWaveform({
  audioPath,
  playedFraction,
  width,
  height,
}: TakeWaveformProps): ReactElement {
  const palette = usePalette();
  const { fileStore } = useServices();
  const plotWidth = Math.max(0, width - 2 * WAVEFORM_INSET);
  const barCount = Math.floor(plotWidth / BAR_PITCH);
  const bars = useMemo(
    () => readBars(fileStore, audioPath, barCount),
    [fileStore, audioPath, barCount],
  );
  const playedCount = Math.round(playedFraction * barCount);
  const playheadX = playedFraction * plotWidth;
  const barProps = { strokeWidth: BAR_WIDTH, strokeLinecap: 'round' } as const;
  const plotHeight = height - 2 * PLAYHEAD_INSET;

  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-WAVEFORM_INSET} ${-PLAYHEAD_INSET} ${width} ${height}`}
    >
      <Path
        {...barProps}
        d={createWaveformPath(bars.slice(0, playedCount), 0, plotHeight)}
        stroke={palette.accent}
      />
      <Path
        {...barProps}
        d={createWaveformPath(bars.slice(playedCount), playedCount, plotHeight)}
        stroke={palette.secondaryText}
        strokeOpacity={UNPLAYED_OPACITY}
      />
      <Line x1={playheadX} x2={playheadX} y2={plotHeight} stroke={palette.accent} strokeWidth={2} />
      <Circle cx={playheadX} r={3} fill={palette.accent} />
      <Circle cx={playheadX} cy={plotHeight} r={3} fill={palette.accent} />
    </Svg>
  );
}
