import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { formatBandFrequency, formatWholeHz } from '@/src/audio-ui/formatFrequency';
import type { SoundingNote } from '@/src/audio-ui/useNoteTone';
import { Badge } from '@/src/components/Badge';
import { Card } from '@/src/components/Card';
import { Notice } from '@/src/components/Notice';
import { spacing } from '@/src/theme/metrics';
import { ColorSchemeContext } from '@/src/theme/usePalette';

import { useAnalyzer } from './AnalyzerLayout';
import type { AnalyzerStatus } from './AnalyzerRun';
import { FeedbackReadout } from './FeedbackReadout';
import { INSTRUMENT_ZONES, type Instrument } from './instruments';
import { PlotLegend } from './PlotLegend';
import { PlotOverlay } from './PlotOverlay';
import { SpectrogramView } from './SpectrogramView';
import { SpectrumView } from './SpectrumView';
import type { PlotDrawing, PlotMode } from './usePlotDrawing';

type PlotCardProps = {
  mode: PlotMode;
  drawing: PlotDrawing;
  instrument: Instrument;
  ownTone: SoundingNote | null;
};

/** Below this share of the window the screen scrolls and the plot stops shrinking. */
const MIN_PLOT_HEIGHT_RATIO = 0.3;

function describePlot(mode: PlotMode, { markersHz, strongBandHz }: AnalyzerStatus): string {
  return [
    mode === 'spectrum' ? 'Spectrum' : 'Spectrogram',
    ...(strongBandHz === null ? [] : [`Strong band ${formatBandFrequency(strongBandHz)}`]),
    ...markersHz.map((frequencyHz) => `Red line at ${formatWholeHz(frequencyHz)} Hz`),
  ].join('. ');
}

/** Always dark, because the peak line is white. */
export function PlotCard({ mode, drawing, instrument, ownTone }: PlotCardProps): ReactElement {
  // The readout and the clipping banner stay live while the plot is frozen.
  const liveStatus = useStore(useAnalyzer().run.status);
  const plotStatus = drawing.frozenStatus ?? liveStatus;
  const minHeight = MIN_PLOT_HEIGHT_RATIO * useWindowDimensions().height;
  const PlotView = mode === 'spectrum' ? SpectrumView : SpectrogramView;
  return (
    <ColorSchemeContext value="dark">
      <Card style={styles.fill}>
        <View style={styles.readout}>
          <FeedbackReadout status={liveStatus} />
        </View>
        <View style={styles.fill}>
          <PlotView
            label={describePlot(mode, plotStatus)}
            status={plotStatus}
            drawing={drawing}
            renderOverlay={({ width }) => (
              <PlotOverlay
                plotWidth={width}
                zones={INSTRUMENT_ZONES[instrument]}
                ownTone={ownTone}
              />
            )}
            style={[styles.fill, { minHeight }]}
          />
          {drawing.frozenStatus && (
            <View style={styles.frozenBadge}>
              <Badge label="Frozen" tone="accent" icon="pause" />
            </View>
          )}
        </View>
        <PlotLegend mode={mode} />
        {liveStatus.isClipping && (
          <View style={styles.clippingBanner}>
            <Notice tone="warning" message="Clipping. Move the phone back." />
          </View>
        )}
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  readout: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
  // Below the cursor's reading.
  frozenBadge: { position: 'absolute', top: 34, right: spacing.lg, pointerEvents: 'none' },
  // Covers the legend, so the plot does not move under the operator's eyes.
  clippingBanner: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
