import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { ListeningProblem } from '@/src/audio/useListening';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import type { IconName } from '@/src/components/iconSymbols';
import { useAnnouncement } from '@/src/components/useAnnouncement';

type Explanation = { icon: IconName; title: string; message: string };

const EXPLANATIONS: Record<ListeningProblem, Explanation> = {
  denied: {
    icon: 'microphoneOff',
    title: 'Microphone access is off',
    message:
      'Howlscout listens through the phone’s microphone. What it hears stays on this phone. Allow the microphone in Settings.',
  },
  'external-input': {
    icon: 'plug',
    title: 'Unplug the microphone',
    message:
      'A headset or USB microphone is plugged in, and the phone would listen through it. Unplug it, then try again.',
  },
  interrupted: {
    icon: 'phoneCall',
    title: 'Listening was interrupted',
    message: 'A call or another app took the microphone. Try again when it has finished.',
  },
  'input-changed': {
    icon: 'plug',
    title: 'The microphone changed',
    message: 'Something was plugged in or unplugged while Howlscout was listening.',
  },
  'no-signal': {
    icon: 'microphoneOff',
    title: 'No sound from the microphone',
    message:
      'End any call, close other apps that record, and check that the microphone is not muted.',
  },
  error: {
    icon: 'error',
    title: 'The microphone did not start',
    message: 'Close other apps that use the microphone, then try again.',
  },
};

type MicrophoneProblemProps = { problem: ListeningProblem; onRetry: () => void };

export function MicrophoneProblem({ problem, onRetry }: MicrophoneProblemProps): ReactElement {
  const explanation = EXPLANATIONS[problem];
  const isDenied = problem === 'denied';
  useAnnouncement(explanation.title);
  return (
    <EmptyState {...explanation}>
      {isDenied && <Button label="Open Settings" onPress={() => void Linking.openSettings()} />}
      <Button label="Try again" variant={isDenied ? 'plain' : 'primary'} onPress={onRetry} />
    </EmptyState>
  );
}
