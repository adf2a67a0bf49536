import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/src/components/Button';
import { Screen } from '@/src/components/Screen';

import {
  REFERENCE_PHRASE_INSTRUCTION,
  REGISTRATION_DURATION_SEC,
  VoiceRegistration,
} from './VoiceRegistration';
import { Countdown } from '../measuring/Countdown';
import { InputLevel } from '../measuring/InputLevel';
import { MeasuringFailure } from '../measuring/MeasuringFailure';
import { useMeasuring } from '../measuring/useMeasuring';

type RegistrationScreenProps = {
  title: string;
  onFinish: (spectrumDb: number[] | null) => void;
  onRetry: () => void;
  onCancel: () => void;
};

/** One recording of the voice, from the moment it is mounted. */
export function RegistrationScreen({
  title,
  onFinish,
  onRetry,
  onCancel,
}: RegistrationScreenProps): ReactElement {
  const [registration] = useState(() => new VoiceRegistration());
  const remainingSec = useStore(registration.remainingSec);
  const { levelDbfs, problem } = useMeasuring((samples, sampleRate) =>
    registration.push(samples, sampleRate, onFinish),
  );
  return (
    <Screen kind="back" title={title} footer={!problem && <InputLevel levelDbfs={levelDbfs} />}>
      {problem ? (
        <MeasuringFailure reason={problem} onRetry={onRetry} />
      ) : (
        <Countdown
          remainingSec={remainingSec}
          durationSec={REGISTRATION_DURATION_SEC}
          title="Keep talking"
          message={REFERENCE_PHRASE_INSTRUCTION}
        />
      )}
      {/* Not in the footer, where a double tap on the record button would reach it. */}
      <Button variant="plain" label="Cancel" onPress={onCancel} />
    </Screen>
  );
}
