import { formatBandFrequency } from '@/src/audio-ui/formatFrequency';

import type { QuizState } from './QuizSession';
import { describeBand, describeDistance } from '../bandText';
import { isCorrect } from '../history/quizSets';
import type { QuizLevel, QuizOptions } from '../quizOptions';

export type QuestionText = { title: string; message: string };

const TONE_HINTS: Record<QuizLevel, string> = {
  beginner: 'Go by pitch. The level changes each time.',
  advanced: 'Silence may be 16 kHz. Do not turn it up.',
};

function getPrompt({ mode, level }: QuizOptions, gainDb: number): QuestionText {
  if (mode === 'sine') {
    return { title: 'Which tone is it?', message: TONE_HINTS[level] };
  }
  const change = level === 'advanced' ? 'changed' : gainDb > 0 ? 'is boosted' : 'is cut';
  return { title: `Which band ${change}?`, message: 'Switch the EQ on and off, then answer.' };
}

/** The question before its answer, and the verdict after it. */
export function getQuestionText(options: QuizOptions, state: QuizState): QuestionText {
  const { bandHz, gainDb } = state.question;
  const answer = state.answers[state.questionIndex];
  if (!answer) {
    const prompt = getPrompt(options, gainDb);
    if (!state.isReplacement) return prompt;
    return { ...prompt, message: 'A new question, since the headphones are out.' };
  }
  const frequency = formatBandFrequency(bandHz);
  if (isCorrect(answer)) {
    const message = describeBand(bandHz, options.mode === 'ab' ? gainDb : undefined);
    return { title: `Yes, ${frequency}`, message };
  }
  return {
    title: `It was ${frequency}`,
    message: `${describeDistance(answer.answerHz, bandHz)} Hear both.`,
  };
}
