import type { ReactElement } from 'react';

import { SegmentedProgress } from '@/src/components/SegmentedProgress';
import type { ColorRole } from '@/src/theme/palettes';

import { QUESTION_COUNT } from './QuizSession';
import { isCorrect, type Answer } from '../history/quizSets';

export function AnswerProgress({ answers }: { answers: Answer[] }): ReactElement {
  const segmentColors = Array.from({ length: QUESTION_COUNT }, (_, index): ColorRole => {
    const answer = answers[index];
    if (!answer) return 'track';
    return isCorrect(answer) ? 'green' : 'red';
  });
  const label = `${answers.length} of ${QUESTION_COUNT} answered, ${answers.filter(isCorrect).length} correct`;
  return <SegmentedProgress label={label} segmentColors={segmentColors} />;
}
