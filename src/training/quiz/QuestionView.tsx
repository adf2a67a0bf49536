import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { useOutputRoute } from '@/src/audio/useOutputRoute';
import { Button } from '@/src/components/Button';
import { HeaderButton } from '@/src/components/HeaderButton';
import { Screen } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { spacing } from '@/src/theme/metrics';

import { AnswerProgress } from './AnswerProgress';
import { ListenPills } from './ListenPills';
import { QuestionCurve } from './QuestionCurve';
import { getQuestionText } from './questionText';
import { QUESTION_COUNT, type QuizSession } from './QuizSession';
import { useQuestionSound } from './useQuestionSound';
import { getAudibleBandsHz } from '../bands';
import { BandGrid } from '../controls/BandGrid';
import type { TileStatus } from '../controls/BandTile';
import { VolumeSlider } from '../controls/VolumeSlider';
import { isCorrect } from '../history/quizSets';

/** Below this window height the heading shrinks, so that all 21 answers stay in view. */
const SHORT_WINDOW_HEIGHT = 700;

type QuestionViewProps = {
  session: QuizSession;
  /** Called once, at the last answer. */
  onComplete: () => void;
  onShowScore: () => void;
};

export function QuestionView({
  session,
  onComplete,
  onShowScore,
}: QuestionViewProps): ReactElement {
  const { options } = session;
  const state = useStore(session.state);
  const { isHeadphones } = useOutputRoute();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { playingTarget, listen, presentQuestion, togglePlayback } = useQuestionSound(session);
  const { question, questionIndex, answers } = state;
  const answer = answers[questionIndex];
  const isLastQuestion = questionIndex === QUESTION_COUNT - 1;
  const { title, message } = getQuestionText(options, state);

  useEffect(() => session.setHasHeadphones(isHeadphones), [session, isHeadphones]);
  useAnnouncement(`${title} ${message}`);

  function submitAnswer(answerHz: number): void {
    if (!session.submitAnswer(answerHz)) return;
    void notificationAsync(
      answerHz === question.bandHz
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
    if (isLastQuestion) onComplete();
  }

  function showNextQuestion(): void {
    if (session.showNextQuestion()) presentQuestion();
  }

  function getTileStatus(bandHz: number): TileStatus {
    if (bandHz === answer?.bandHz) return 'correct';
    if (bandHz === answer?.answerHz) return 'wrong';
    const isAudible = getAudibleBandsHz(options.level, isHeadphones).includes(bandHz);
    return isAudible ? 'default' : 'needs-headphones';
  }

  return (
    <Screen
      kind="close"
      title={`Question ${questionIndex + 1} of ${QUESTION_COUNT}`}
      actions={
        options.mode === 'ab' && (
          <HeaderButton
            icon={playingTarget ? 'pause' : 'play'}
            label={playingTarget ? 'Pause' : 'Play'}
            onPress={togglePlayback}
          />
        )
      }
      footer={
        <Button
          label={isLastQuestion ? 'See score' : 'Next'}
          isDisabled={!answer}
          onPress={isLastQuestion ? onShowScore : showNextQuestion}
        />
      }
    >
      <AnswerProgress answers={answers} />
      <View style={!isShortWindow && styles.tallHeading}>
        <Text role="heading" variant={isShortWindow ? 'heading' : 'title'} isCentered>
          {title}
        </Text>
        <Text variant={isShortWindow ? 'footnote' : 'message'} color="secondaryText" isCentered>
          {message}
        </Text>
      </View>
      <QuestionCurve options={options} gainDb={question.gainDb} answer={answer} />
      <ListenPills
        mode={options.mode}
        isMissed={answer !== undefined && !isCorrect(answer)}
        playingTarget={playingTarget}
        onListen={listen}
      />
      <BandGrid level={options.level} getStatus={getTileStatus} onPress={submitAnswer} />
      <VolumeSlider />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Has room for a message of two lines, so that the answers do not move when it changes.
  tallHeading: { minHeight: 90, justifyContent: 'center', gap: spacing.xs },
});
