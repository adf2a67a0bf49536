import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RandomSource } from '@/src/dsp/random';

import { getAudibleBandsHz } from '../bands';
import type { Answer } from '../history/quizSets';
import type { QuizOptions } from '../quizOptions';
import { EQ_CHANGE_DB } from '../sound/equalizer';

export const QUESTION_COUNT = 10;
/** Wider than the level step between any two neighbouring bands, so loudness is no clue. */
const TONE_OFFSET_RANGE_DB = 10;

/** `gainDb` applies to music and `toneOffsetDb` to a sine tone. */
export type Question = { bandHz: number; gainDb: number; toneOffsetDb: number };

export type QuizState = {
  questionIndex: number;
  question: Question;
  /** Includes the current question once it is answered. */
  answers: Answer[];
  /** True when unplugging the headphones replaced the current question. */
  isReplacement: boolean;
};

/** One set. Each question is drawn when it is due, for the output that is connected then. */
export class QuizSession {
  readonly state: StoreApi<QuizState>;

  constructor(
    readonly options: QuizOptions,
    private hasHeadphones: boolean,
    private readonly random: RandomSource = Math.random,
  ) {
    this.state = createStore<QuizState>(() => ({
      questionIndex: 0,
      question: this.drawQuestion([]),
      answers: [],
      isReplacement: false,
    }));
  }

  /** Returns false, and changes nothing, when the question already has an answer. */
  submitAnswer(answerHz: number): boolean {
    if (this.isAnswered()) return false;
    this.state.setState(({ question, answers }) => ({
      answers: [...answers, { bandHz: question.bandHz, answerHz }],
    }));
    return true;
  }

  /** Returns false, and changes nothing, before an answer and after the last question. */
  showNextQuestion(): boolean {
    const { answers } = this.state.getState();
    if (!this.isAnswered() || answers.length === QUESTION_COUNT) return false;
    this.state.setState({
      questionIndex: answers.length,
      question: this.drawQuestion(answers),
      isReplacement: false,
    });
    return true;
  }

  setHasHeadphones(hasHeadphones: boolean): void {
    this.hasHeadphones = hasHeadphones;
    const { question, answers } = this.state.getState();
    if (this.isAnswered() || this.getAudibleBandsHz().includes(question.bandHz)) return;
    this.state.setState({ question: this.drawQuestion(answers), isReplacement: true });
  }

  private isAnswered(): boolean {
    const { questionIndex, answers } = this.state.getState();
    return answers.length > questionIndex;
  }

  private getAudibleBandsHz(): number[] {
    return getAudibleBandsHz(this.options.level, this.hasHeadphones);
  }

  private drawQuestion(answers: Answer[]): Question {
    const previousHz = answers.at(-1)?.bandHz;
    const candidatesHz = this.getAudibleBandsHz().filter((bandHz) => bandHz !== previousHz);
    return {
      bandHz: candidatesHz[Math.floor(this.random() * candidatesHz.length)]!,
      gainDb: this.random() < 0.5 ? EQ_CHANGE_DB : -EQ_CHANGE_DB,
      toneOffsetDb: -TONE_OFFSET_RANGE_DB * this.random(),
    };
  }
}
