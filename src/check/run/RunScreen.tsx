import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLiveSpectrum } from '@/src/audio-ui/useLiveSpectrum';
import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/Screen';
import { leaveScreen } from '@/src/components/ScreenHeader';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import {
  AMBIENT_DURATION_SEC,
  HOLD_DURATION_SEC,
  type CheckAnalysis,
} from '@/src/dsp/CheckAnalyzer';

import { CheckRun } from './CheckRun';
import { LampSummary } from './LampSummary';
import { PhaseProgress } from './PhaseProgress';
import { VoicePhase } from './VoicePhase';
import { RATING_STYLES } from '../bands/ratingStyles';
import { Countdown } from '../measuring/Countdown';
import { InputLevel } from '../measuring/InputLevel';
import { MeasuringFailure } from '../measuring/MeasuringFailure';
import { useMeasuring } from '../measuring/useMeasuring';

type RunScreenProps = {
  title: string;
  hasVoiceProfile: boolean;
  onFinish: (analysis: CheckAnalysis) => void;
  onRetry: () => void;
};

const COUNTDOWNS = {
  ambient: {
    durationSec: AMBIENT_DURATION_SEC,
    title: 'Stay quiet',
    message: 'Leave the PA on. Listening to the room for hum and hiss.',
  },
  hold: {
    durationSec: HOLD_DURATION_SEC,
    title: 'Don’t speak',
    message: 'A tone that keeps sounding now is close to feeding back.',
  },
};

/** One run, from the moment it is mounted. */
export function RunScreen({
  title,
  hasVoiceProfile,
  onFinish,
  onRetry,
}: RunScreenProps): ReactElement {
  const [run] = useState(() => new CheckRun());
  const state = useStore(run.state);
  const { phase, rating, remainingSec } = state;
  const { levelsDb, showSpectrum } = useLiveSpectrum();
  const { levelDbfs, problem } = useMeasuring((samples, sampleRate) =>
    run.push(samples, sampleRate, { onSpectrum: showSpectrum, onFinish }),
  );

  useAnnouncement(rating === 'clear' ? null : RATING_STYLES[rating].label);
  useEffect(() => {
    // The microphone hears the motor. One 60 ms tap is far too short to count as a tone.
    if (rating === 'near-feedback') void impactAsync(ImpactFeedbackStyle.Heavy);
  }, [rating]);

  if (problem) {
    return (
      <Screen kind="close" title={title}>
        <MeasuringFailure reason={problem} onRetry={onRetry} />
      </Screen>
    );
  }
  return (
    <Screen
      kind="close"
      title={title}
      footer={
        <>
          {phase !== 'voice' && <LampSummary {...state} />}
          <InputLevel levelDbfs={levelDbfs} />
          {phase === 'ambient' ? (
            <Button variant="secondary" label="Cancel" onPress={leaveScreen} />
          ) : (
            // It stays during the hold; a Cancel in its position would catch a double tap.
            <Button label="See results" isBusy={phase === 'hold'} onPress={() => run.startHold()} />
          )}
        </>
      }
    >
      <PhaseProgress phase={phase} />
      {phase === 'voice' ? (
        <VoicePhase {...state} hasVoiceProfile={hasVoiceProfile} levelsDb={levelsDb} />
      ) : (
        <Countdown key={phase} {...COUNTDOWNS[phase]} remainingSec={remainingSec} />
      )}
    </Screen>
  );
}
