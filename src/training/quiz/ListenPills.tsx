import type { ReactElement } from 'react';

import { Pill, Pills, type PillOption } from '@/src/components/Pills';

import type { QuizMode } from '../quizOptions';

/** `question` is the band that was asked, `answer` the one that the learner chose. */
export type ListenTarget = 'flat' | 'question' | 'answer';

type ListenPillsProps = {
  mode: QuizMode;
  isMissed: boolean;
  /** Null while nothing is playing. */
  playingTarget: ListenTarget | null;
  onListen: (target: ListenTarget) => void;
};

const EQ_OFF = { value: 'flat', label: 'EQ off' } as const;
const EQ_ON = { value: 'question', label: 'EQ on' } as const;
const COMPARISON = [
  { value: 'answer', label: 'My answer' },
  { value: 'question', label: 'Correct' },
] as const;

export function ListenPills({
  mode,
  isMissed,
  playingTarget,
  onListen,
}: ListenPillsProps): ReactElement {
  if (mode === 'sine' && !isMissed) {
    return (
      <Pill
        label="Play again"
        icon={playingTarget ? 'volume' : 'play'}
        isSelected={playingTarget !== null}
        onPress={() => onListen('question')}
      />
    );
  }
  const options = [...(mode === 'ab' ? [EQ_OFF] : []), ...(isMissed ? COMPARISON : [EQ_ON])].map(
    (option): PillOption<ListenTarget> =>
      option.value === playingTarget ? { ...option, icon: 'volume' } : option,
  );
  return <Pills label="Listen" options={options} value={playingTarget} onChange={onListen} />;
}
