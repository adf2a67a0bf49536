import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Screen } from '@/src/components/Screen';
import type { CheckAnalysis } from '@/src/dsp/CheckAnalyzer';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';

import { MeasuringFailure, type FailureReason } from './measuring/MeasuringFailure';
import { createMeasurement, type Measurement } from './result/checkResult';
import { NewResultScreen } from './result/NewResultScreen';
import { RunScreen } from './run/RunScreen';
import { useSelectedVenue } from './venues/useVenues';
import { getVoiceProfileStore } from './voice/voiceProfileStore';

type CheckStep =
  | { name: 'run'; resultId: string }
  | { name: 'failure'; reason: FailureReason }
  | { name: 'result'; measurement: Measurement };

function createRunStep(): CheckStep {
  return { name: 'run', resultId: randomUUID() };
}

/** A run and then its result, on one route, so that going back never returns to a finished run. */
export function CheckScreen(): ReactElement {
  const [step, setStep] = useState(createRunStep);
  const [voiceProfile] = useRecords(getVoiceProfileStore(useServices())).records;
  const title = useSelectedVenue()?.name ?? 'Monitor check';
  const startRun = (): void => setStep(createRunStep());

  function finishRun(resultId: string, analysis: CheckAnalysis): void {
    setStep(
      analysis.status === 'measured'
        ? { name: 'result', measurement: createMeasurement(resultId, analysis, voiceProfile) }
        : { name: 'failure', reason: analysis.status },
    );
  }

  switch (step.name) {
    case 'run':
      return (
        <RunScreen
          key={step.resultId}
          title={title}
          hasVoiceProfile={voiceProfile !== undefined}
          onFinish={(analysis) => finishRun(step.resultId, analysis)}
          onRetry={startRun}
        />
      );
    case 'failure':
      return (
        <Screen kind="close" title={title}>
          <MeasuringFailure reason={step.reason} onRetry={startRun} />
        </Screen>
      );
    case 'result':
      return <NewResultScreen measurement={step.measurement} onCheckAgain={startRun} />;
  }
}
