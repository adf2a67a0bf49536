import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { SpectrumPlot } from '@/src/audio-ui/SpectrumPlot';
import { Card } from '@/src/components/Card';
import { Text } from '@/src/components/Text';
import { spacing } from '@/src/theme/metrics';

import type { CheckRunState } from './CheckRun';
import { formatLiveFrequency } from './formatLiveFrequency';
import { Lamp } from './Lamp';
import { formatNearestFader, getBandLabel } from '../bands/band';
import { RATING_STYLES } from '../bands/ratingStyles';
import { Instruction } from '../measuring/Instruction';
import { useIsCompactHeight } from '../measuring/useIsCompactHeight';
import { REFERENCE_PHRASE_INSTRUCTION } from '../voice/VoiceRegistration';

type VoicePhaseProps = CheckRunState & {
  hasVoiceProfile: boolean;
  levelsDb: SharedValue<Float32Array>;
};

const BULB_DIAMETERS = { regular: 84, compact: 48 };

export function VoicePhase({
  rating,
  frequencyHz,
  hasVoiceProfile,
  levelsDb,
}: VoicePhaseProps): ReactElement {
  const isCompact = useIsCompactHeight();
  const { lampColor } = RATING_STYLES[rating];
  const speechInstruction = hasVoiceProfile
    ? REFERENCE_PHRASE_INSTRUCTION
    : 'Short phrases into the mic, with pauses.';
  return (
    <View style={styles.phase}>
      <Instruction
        title="Speak now"
        message={
          rating === 'near-feedback' ? 'If it howls, lower the monitor now.' : speechInstruction
        }
      />
      <Lamp rating={rating} bulbDiameter={BULB_DIAMETERS[isCompact ? 'compact' : 'regular']} />
      <FrequencyReadout rating={rating} frequencyHz={frequencyHz} />
      <Card style={styles.spectrumCard}>
        <SpectrumPlot
          label="Live spectrum"
          levelsDb={levelsDb}
          dot={rating !== 'clear' && frequencyHz ? { frequencyHz, color: lampColor } : null}
          style={styles.spectrum}
        />
      </Card>
    </View>
  );
}

function describeFrequency(frequencyHz: number, isCurrent: boolean): string {
  const description = `${getBandLabel(frequencyHz)} · nearest fader ${formatNearestFader(frequencyHz)}`;
  return isCurrent ? description : `last heard · ${description}`;
}

function FrequencyReadout({
  rating,
  frequencyHz,
}: Pick<CheckRunState, 'rating' | 'frequencyHz'>): ReactElement {
  const isCompact = useIsCompactHeight();
  const { label, tone } = RATING_STYLES[rating];
  const isCurrent = rating !== 'clear';
  const { value, unit } = frequencyHz
    ? formatLiveFrequency(frequencyHz)
    : { value: '–', unit: 'Hz' };
  return (
    <View accessible style={styles.readout}>
      <Text variant={isCompact ? 'headline' : 'heading'} color={tone}>
        {label}
      </Text>
      <Text
        variant={isCompact ? 'timer' : 'readout'}
        color={isCurrent ? 'text' : 'secondaryText'}
        isTabular
      >
        {value}
        <Text variant={isCompact ? 'heading' : 'title'} weight="light" color="secondaryText">
          {` ${unit}`}
        </Text>
      </Text>
      <Text variant="message" color="secondaryText" isCentered>
        {frequencyHz
          ? describeFrequency(frequencyHz, isCurrent)
          : 'A frequency that rings shows here'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  phase: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
  readout: { alignItems: 'center' },
  spectrumCard: { flexGrow: 0.5, minHeight: 80, maxHeight: 220 },
  spectrum: { flex: 1 },
});
