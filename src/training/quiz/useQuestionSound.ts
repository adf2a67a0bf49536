import { useEffect, useEffectEvent, useState } from 'react';

import type { ListenTarget } from './ListenPills';
import type { QuizSession } from './QuizSession';
import { createEqBand } from '../bands';
import { useTrainingSound } from '../sound/useTrainingSound';

type QuestionSound = {
  /** Null while nothing is playing. */
  playingTarget: ListenTarget | null;
  listen: (target: ListenTarget) => void;
  /** Plays what a question opens with: its tone, or the music with EQ off. */
  presentQuestion: () => void;
  togglePlayback: () => void;
};

/** Presents the first question on mount. The music runs on from one question to the next. */
export function useQuestionSound({ options, state }: QuizSession): QuestionSound {
  const sound = useTrainingSound();
  const openingTarget = options.mode === 'sine' ? 'question' : 'flat';
  const [target, setTarget] = useState<ListenTarget>(openingTarget);

  function play(newTarget: ListenTarget): void {
    const { question, answers, questionIndex } = state.getState();
    const bandHz = newTarget === 'answer' ? answers[questionIndex]!.answerHz : question.bandHz;
    if (options.mode === 'sine') return sound.playTone(bandHz, question.toneOffsetDb);
    const band = createEqBand(options.level, bandHz, question.gainDb);
    sound.playTrack(options.genre, newTarget === 'flat' ? null : band);
  }

  function listen(newTarget: ListenTarget): void {
    setTarget(newTarget);
    play(newTarget);
  }

  const presentFirstQuestion = useEffectEvent(() => play(openingTarget));
  useEffect(() => presentFirstQuestion(), []);

  return {
    playingTarget: sound.isPlaying ? target : null,
    listen,
    presentQuestion: () => listen(openingTarget),
    togglePlayback: () => (sound.isPlaying ? sound.stop() : play(target)),
  };
}
