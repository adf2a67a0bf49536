import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { useIsTakeRunning } from '@/src/audio/CaptureHub';
import { SOUND_BLOCKED_MESSAGE } from '@/src/audio-ui/useSoundPlayer';
import { LIMIT_EXPLANATIONS } from '@/src/billing/limitExplanations';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { Button } from '@/src/components/Button';
import { EmptyState } from '@/src/components/EmptyState';
import { RecordsBoundary } from '@/src/components/RecordsBoundary';
import { Screen } from '@/src/components/Screen';

import { QuizRun } from './QuizRun';
import { requestQuizSet, useQuizHistory } from '../history/useQuizHistory';

/** Checks the daily limit itself, because a link opens this route without the Train screen. */
export function QuizScreen(): ReactElement {
  const history = useQuizHistory();
  const isTakeRunning = useIsTakeRunning();
  const [setId, setSetId] = useState<string>(randomUUID);
  const isSaved = history.records.some(({ id }) => id === setId);

  async function restart(): Promise<void> {
    if (await requestQuizSet(history)) setSetId(randomUUID());
  }

  const isSetAllowed = history.remainingSetCount > 0 || isSaved;
  if (history.status === 'ready' && isSetAllowed && !isTakeRunning) {
    return <QuizRun key={setId} setId={setId} isSaved={isSaved} onRestart={() => void restart()} />;
  }
  return (
    <Screen kind="close" title="Quiz">
      <RecordsBoundary state={history} noun="score">
        {isTakeRunning ? (
          <EmptyState icon="record" title="Stop the take first" message={SOUND_BLOCKED_MESSAGE} />
        ) : (
          <EmptyState icon="lock" {...LIMIT_EXPLANATIONS['quiz-sets']}>
            <Button label="See Full version" onPress={() => void requestUpgrade('quiz-sets')} />
          </EmptyState>
        )}
      </RecordsBoundary>
    </Screen>
  );
}
