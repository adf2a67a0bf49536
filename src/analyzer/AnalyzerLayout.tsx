import { createContext, use, useEffect, useState, type ReactElement } from 'react';

import { useListening, type Listening } from '@/src/audio/useListening';
import { ScreenStack } from '@/src/components/ScreenStack';
import { useKeepAwakeWhile } from '@/src/components/useKeepAwakeWhile';

import { AnalyzerRun } from './AnalyzerRun';

type Analyzer = { run: AnalyzerRun; listening: Listening };

const AnalyzerContext = createContext<Analyzer | null>(null);

export function useAnalyzer(): Analyzer {
  const analyzer = use(AnalyzerContext);
  if (!analyzer) throw new Error('useAnalyzer must be called below AnalyzerLayout.');
  return analyzer;
}

/** The tab listens, not its screens, so opening the feedback log leaves no gap in the audio. */
export function AnalyzerLayout(): ReactElement {
  const [run] = useState(() => new AnalyzerRun());
  const listening = useListening({
    onSamples: (samples, sampleRate) => run.push(samples, sampleRate),
  });
  const { isListening } = listening;

  useKeepAwakeWhile(isListening);
  useEffect(() => {
    if (isListening) return () => run.suspend();
  }, [run, isListening]);

  return (
    <AnalyzerContext value={{ run, listening }}>
      <ScreenStack />
    </AnalyzerContext>
  );
}
