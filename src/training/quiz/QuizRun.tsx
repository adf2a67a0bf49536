import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useOutputRoute } from '@/src/audio/useOutputRoute';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { useLeaveConfirmation } from '@/src/components/dialog/useLeaveConfirmation';
import { Notice } from '@/src/components/Notice';
import { leaveScreen } from '@/src/components/ScreenHeader';
import { useServices } from '@/src/services/ServicesContext';

import { QuestionView } from './QuestionView';
import { QuizSession } from './QuizSession';
import { ScoreView } from './ScoreView';
import { createQuizSet, getQuizSetStore, type QuizSet } from '../history/quizSets';
import { useQuizOptions } from '../useQuizOptions';

type QuizRunProps = { setId: string; isSaved: boolean; onRestart: () => void };

/** One set, from its first question to its score. It is saved at the last answer. */
export function QuizRun({ setId, isSaved, onRestart }: QuizRunProps): ReactElement {
  const store = getQuizSetStore(useServices());
  const options = useQuizOptions();
  const { isHeadphones } = useOutputRoute();
  const [session] = useState(() => new QuizSession(options, isHeadphones));
  const hasAnswers = useStore(session.state, ({ answers }) => answers.length > 0);
  const [completedSet, setCompletedSet] = useState<QuizSet | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const [isScoreShown, setIsScoreShown] = useState(false);

  useLeaveConfirmation(hasAnswers && !isSaved, {
    title: 'Discard this set?',
    message: 'Your answers are not saved, and the set does not count.',
  });

  function saveSet(set: QuizSet): void {
    setCompletedSet(set);
    setHasSaveFailed(false);
    store.save(set).catch(() => setHasSaveFailed(true));
  }

  if (!completedSet || !isScoreShown) {
    return (
      <QuestionView
        session={session}
        onComplete={() =>
          saveSet(createQuizSet(setId, session.options, session.state.getState().answers))
        }
        onShowScore={() => setIsScoreShown(true)}
      />
    );
  }
  return (
    <ScoreView
      set={completedSet}
      footer={
        hasSaveFailed ? (
          <>
            <Notice
              tone="danger"
              message="Could not save this score. Free some storage, then try again."
            />
            <Button label="Save again" onPress={() => saveSet(completedSet)} />
          </>
        ) : (
          <ButtonRow>
            <Button variant="secondary" label="New set" isBusy={!isSaved} onPress={onRestart} />
            <Button label="Done" onPress={leaveScreen} />
          </ButtonRow>
        )
      }
    />
  );
}
