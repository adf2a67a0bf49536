import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '@/src/services/ServicesContext';

import { getCaptureHub } from './CaptureHub';
import type { CaptureFailure, PcmBlock } from './Microphone';
import { useIsScreenActive } from './useIsScreenActive';

export type ListeningProblem = 'denied' | 'external-input' | CaptureFailure;

type ListeningOptions = {
  /** Receives the left channel. */
  onSamples: (samples: Float32Array, sampleRate: number) => void;
  isEnabled?: boolean;
};

export type Listening = {
  /** True while the screen is active, listening is enabled and there is no problem. */
  isListening: boolean;
  problem: ListeningProblem | null;
  /** Clears the problem and starts again, asking for permission if it is missing. */
  retry: () => void;
};

/** Runs the microphone while the calling screen is active, and again each time it returns. */
export function useListening({ onSamples, isEnabled = true }: ListeningOptions): Listening {
  const services = useServices();
  const shouldListen = useIsScreenActive() && isEnabled;
  const [problem, setProblem] = useState<ListeningProblem | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  // Android's prompt sends the app to the background; asking on each return would never end.
  const promptedAttemptRef = useRef<number | null>(null);

  const handleBlock = useEffectEvent(({ channels, sampleRate }: PcmBlock) =>
    onSamples(channels[0]!, sampleRate),
  );

  useEffect(() => {
    if (!shouldListen) return;
    const { microphone } = services;
    let isCancelled = false;
    let stopListening: (() => void) | undefined;

    async function findProblem(): Promise<ListeningProblem | null> {
      if (!(await microphone.hasPermission())) {
        if (promptedAttemptRef.current === attemptIndex) return 'denied';
        promptedAttemptRef.current = attemptIndex;
        if (!(await microphone.requestPermission())) return 'denied';
      }
      return (await microphone.isOverriddenByExternalInput()) ? 'external-input' : null;
    }

    void findProblem()
      .catch(() => 'error' as const)
      .then((foundProblem) => {
        if (isCancelled) return;
        setProblem(foundProblem);
        if (foundProblem) return;
        stopListening = getCaptureHub(services).listen({
          onBlock: (block) => handleBlock(block),
          onFailure: setProblem,
        });
      });

    return () => {
      isCancelled = true;
      stopListening?.();
    };
  }, [services, shouldListen, attemptIndex]);

  return {
    isListening: shouldListen && problem === null,
    problem,
    retry: () => {
      setProblem(null);
      setAttemptIndex((index) => index + 1);
    },
  };
}
