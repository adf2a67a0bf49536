import type { ReactElement } from 'react';

import { MicrophoneProblem } from '@/src/audio-ui/MicrophoneProblem';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import type { IconName } from '@/src/components/iconSymbols';
import { useAnnouncement } from '@/src/components/useAnnouncement';

import type { MeasuringProblem } from './useMeasuring';

export type FailureReason = MeasuringProblem | 'no-voice';

type Explanation = { icon: IconName; title: string; message: string };
type MeasuringFailureProps = { reason: FailureReason; onRetry: () => void };

export const TAKE_RUNNING_MESSAGE = 'A take is using the microphone. Stop it in Record first.';

const EXPLANATIONS = {
  'no-signal': {
    icon: 'microphoneOff',
    title: 'Could not measure',
    message:
      'The phone’s microphone gave no sound. End any call, close other apps that record, and check that it is not muted.',
  },
  'no-voice': {
    icon: 'voice',
    title: 'Could not measure',
    message: 'No voice was heard. Speak a few short phrases, close to the phone.',
  },
  'left-screen': {
    icon: 'microphoneOff',
    title: 'Listening stopped',
    message:
      'A measurement ends when you leave this screen or the app. Stay here until it is done.',
  },
  'take-running': { icon: 'record', title: 'A take is recording', message: TAKE_RUNNING_MESSAGE },
} satisfies Partial<Record<FailureReason, Explanation>>;

function hasOwnExplanation(reason: FailureReason): reason is keyof typeof EXPLANATIONS {
  return reason in EXPLANATIONS;
}

export function MeasuringFailure({ reason, onRetry }: MeasuringFailureProps): ReactElement {
  useAnnouncement(hasOwnExplanation(reason) ? EXPLANATIONS[reason].title : null);
  if (!hasOwnExplanation(reason)) return <MicrophoneProblem problem={reason} onRetry={onRetry} />;
  return (
    <EmptyState {...EXPLANATIONS[reason]}>
      {reason !== 'take-running' && <Button label="Try again" onPress={onRetry} />}
    </EmptyState>
  );
}
