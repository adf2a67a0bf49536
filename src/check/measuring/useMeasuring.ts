import { useRef, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useIsTakeRunning } from '@/src/audio/CaptureHub';
import { useIsScreenActive } from '@/src/audio/useIsScreenActive';
import { useListening, type ListeningProblem } from '@/src/audio/useListening';
import { getNextMeterLevelDbfs } from '@/src/audio-ui/meterLevel';
import { useKeepAwakeWhile } from '@/src/components/useKeepAwakeWhile';
import { SILENCE_DB } from '@/src/dsp/decibels';

export type MeasuringProblem = ListeningProblem | 'left-screen' | 'take-running';

type Measuring = { levelDbfs: SharedValue<number>; problem: MeasuringProblem | null };

/**
 * Listens for one measurement, which needs unbroken audio. After the first block, any gap ends it
 * for good; mount the caller again to start a new one. Before that block nothing is lost, so
 * Android's permission prompt and a visit to the system settings end nothing.
 */
export function useMeasuring(
  onSamples: (samples: Float32Array, sampleRate: number) => void,
): Measuring {
  const isTakeRunning = useIsTakeRunning();
  const isScreenActive = useIsScreenActive();
  const [hasStarted, setHasStarted] = useState(false);
  const [endingProblem, setEndingProblem] = useState<MeasuringProblem | null>(null);
  const levelDbfs = useSharedValue(SILENCE_DB);
  // Reading a shared value from the JS thread would wait for the UI thread on every block.
  const levelDbfsRef = useRef(SILENCE_DB);

  const listening = useListening({
    isEnabled: !isTakeRunning && endingProblem === null,
    onSamples: (samples, sampleRate) => {
      if (!hasStarted) setHasStarted(true);
      levelDbfsRef.current = getNextMeterLevelDbfs(levelDbfsRef.current, samples, sampleRate);
      levelDbfs.set(levelDbfsRef.current);
      onSamples(samples, sampleRate);
    },
  });
  useKeepAwakeWhile(listening.isListening);

  const currentProblem = isTakeRunning ? 'take-running' : listening.problem;
  if (hasStarted && endingProblem === null && (currentProblem || !isScreenActive)) {
    setEndingProblem(currentProblem ?? 'left-screen');
  }
  return { levelDbfs, problem: endingProblem ?? currentProblem };
}
