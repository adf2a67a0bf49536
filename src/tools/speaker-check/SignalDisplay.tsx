import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBandFrequency } from '@/src/audio-ui/formatFrequency';
import { FrequencyChart } from '@/src/audio-ui/FrequencyChart';
import { Slider } from '@/src/components/Slider';
import { Text } from '@/src/components/Text';
import { AXIS_MAX_HZ, AXIS_MIN_HZ } from '@/src/dsp/logFrequencyAxis';
import { getOctaveDistance } from '@/src/dsp/thirdOctaves';
import { opacities, spacing } from '@/src/theme/metrics';

import { Readout } from '../Readout';
import { StepButtons } from '../StepButtons';
import { BandBars } from './BandBars';
import { getSweepFrequencyHz, SWEEP_DURATION_SEC } from './testSignals';
import { TONE_BANDS_HZ } from './toneBands';

const SWEEP_REFRESH_INTERVAL_MS = 80;
/** The sweep lights the bars within this distance, so that it moves smoothly across them. */
const SWEEP_SPREAD_OCTAVES = 0.6;
const SWEEP_CAPTION = `${formatBandFrequency(AXIS_MIN_HZ)} to ${formatBandFrequency(AXIS_MAX_HZ)} in ${SWEEP_DURATION_SEC} seconds`;

type PlaybackProps = { isPlaying: boolean };

export function SweepDisplay({
  isPlaying,
  getElapsedSec,
}: PlaybackProps & { getElapsedSec: () => number }): ReactElement {
  const [elapsedSec, setElapsedSec] = useState(0);
  const refresh = useEffectEvent(() => setElapsedSec(getElapsedSec()));
  // Stopping leaves the last frequency on screen: it is the one that rattled.
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(() => refresh(), SWEEP_REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying]);

  const frequencyHz = getSweepFrequencyHz(elapsedSec);
  return (
    <SignalLayout
      isPlaying={isPlaying}
      caption={SWEEP_CAPTION}
      getBandLevel={(centerHz) =>
        Math.max(0, 1 - getOctaveDistance(centerHz, frequencyHz) / SWEEP_SPREAD_OCTAVES)
      }
    >
      <FrequencyReadout frequencyHz={Number(frequencyHz.toPrecision(2))} />
    </SignalLayout>
  );
}

export function PinkNoiseDisplay({ isPlaying }: PlaybackProps): ReactElement {
  return (
    <SignalLayout isPlaying={isPlaying} caption="The same level in each" getBandLevel={() => 0.7}>
      <Readout value="All" suffix="bands" accessibilityLabel="All bands" />
    </SignalLayout>
  );
}

export function ToneDisplay({
  isPlaying,
  toneHz,
  onChange,
}: PlaybackProps & { toneHz: number; onChange: (toneHz: number) => void }): ReactElement {
  const bandControl = {
    value: TONE_BANDS_HZ.indexOf(toneHz),
    minimum: 0,
    maximum: TONE_BANDS_HZ.length - 1,
    onChange: (bandIndex: number) => onChange(TONE_BANDS_HZ[bandIndex]!),
  };
  return (
    <>
      <SignalLayout
        isPlaying={isPlaying}
        caption="One fader of a graphic equalizer"
        getBandLevel={(centerHz) => (centerHz === toneHz ? 1 : 0)}
      >
        <StepButtons label="frequency" {...bandControl}>
          <FrequencyReadout frequencyHz={toneHz} />
        </StepButtons>
      </SignalLayout>
      <Slider label="Frequency" step={1} valueText={formatBandFrequency(toneHz)} {...bandControl} />
    </>
  );
}

function FrequencyReadout({ frequencyHz }: { frequencyHz: number }): ReactElement {
  const text = formatBandFrequency(frequencyHz);
  const [value, unit] = text.split(' ');
  return <Readout value={value!} suffix={unit} accessibilityLabel={text} />;
}

type SignalLayoutProps = PlaybackProps & {
  caption: string;
  getBandLevel: (centerHz: number) => number;
  /** The readout. */
  children: ReactNode;
};

function SignalLayout(props: SignalLayoutProps): ReactElement {
  const { isPlaying, caption, getBandLevel, children } = props;
  return (
    <>
      {children}
      <Text variant="subtitle" color="secondaryText" isCentered>
        {caption}
      </Text>
      <FrequencyChart
        label="Bands in the test signal"
        style={styles.chart}
        renderPlot={(size) => (
          <View style={!isPlaying && styles.silent}>
            <BandBars {...size} getBandLevel={getBandLevel} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 64, marginTop: spacing.md, marginHorizontal: spacing.xs },
  silent: { opacity: opacities.disabled },
});
