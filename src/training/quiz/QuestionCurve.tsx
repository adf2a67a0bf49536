import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatBandFrequency } from '@/src/audio-ui/formatFrequency';
import { Card } from '@/src/components/Card';

import { createDisplayBand } from '../bands';
import { formatGain } from '../bandText';
import { EqCurve } from '../controls/EqCurve';
import { isCorrect, type Answer } from '../history/quizSets';
import type { QuizOptions } from '../quizOptions';

type QuestionCurveProps = { options: QuizOptions; gainDb: number; answer: Answer | undefined };

/** Flat until the answer, then the right band, with a wrong answer dashed beside it. */
export function QuestionCurve({ options, gainDb, answer }: QuestionCurveProps): ReactElement {
  if (!answer) {
    return (
      <Card style={styles.card}>
        <EqCurve label="The band shows here after your answer" band={null} caption="?" />
      </Card>
    );
  }
  const frequency = formatBandFrequency(answer.bandHz);
  return (
    <Card style={styles.card}>
      <EqCurve
        label={`Curve at ${frequency}`}
        band={createDisplayBand(options, answer.bandHz, gainDb)}
        dashedBand={
          isCorrect(answer) ? undefined : createDisplayBand(options, answer.answerHz, gainDb)
        }
        caption={options.mode === 'sine' ? frequency : formatGain(gainDb)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, maxHeight: 190 } });
