import { router } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBandFrequency } from '@/src/audio-ui/formatFrequency';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Screen } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { spacing } from '@/src/theme/metrics';

import { AnswerProgress } from './AnswerProgress';
import { getMissedBands } from './missedBands';
import { createAbHref } from '../ab/abHref';
import type { QuizSet } from '../history/quizSets';
import { describeQuizOptions } from '../quizOptions';

/** The footer's buttons appear under "See score", where a double tap would land on them. */
const DOUBLE_TAP_INTERVAL_MS = 400;

type ScoreViewProps = { set: QuizSet; footer: ReactNode };

/** No-break spaces keep each number on the line of its unit. */
function formatFrequencyList(bandsHz: number[]): string {
  return bandsHz.map((bandHz) => formatBandFrequency(bandHz).replace(' ', '\u00a0')).join(', ');
}

export function ScoreView({ set, footer }: ScoreViewProps): ReactElement {
  const missedBands = getMissedBands(set.answers);
  const scoreText = `${set.score} of ${set.total} correct`;
  const [isFooterEnabled, setIsFooterEnabled] = useState(false);
  useAnnouncement(scoreText);
  useEffect(() => {
    const timer = setTimeout(() => setIsFooterEnabled(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen
      kind="close"
      title="Your score"
      footer={<View style={[styles.footer, !isFooterEnabled && styles.inert]}>{footer}</View>}
    >
      <AnswerProgress answers={set.answers} />
      <View style={[styles.summary, missedBands.length === 0 && styles.fullSummary]}>
        <View accessible role="img" aria-label={scoreText} style={styles.score}>
          <Text variant="display">{set.score}</Text>
          <Text variant="timer" color="secondaryText">
            / {set.total}
          </Text>
        </View>
        {missedBands.length === 0 && (
          <Text variant="heading" color="success" isCentered>
            No band missed
          </Text>
        )}
        <Text variant="message" color="secondaryText" isCentered>
          {describeQuizOptions(set)}
        </Text>
      </View>
      {missedBands.length > 0 && (
        <GroupedList title="Missed bands" footnote="Tap a band to hear it in A/B.">
          {missedBands.map(({ bandHz, missCount, answersHz }) => (
            <ListRow
              key={bandHz}
              icon="train"
              title={formatBandFrequency(bandHz)}
              subtitle={`You answered ${formatFrequencyList(answersHz)}`}
              value={missCount > 1 ? `${missCount} times` : undefined}
              onPress={() => router.dismissTo(createAbHref(bandHz, set.mode))}
            />
          ))}
        </GroupedList>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  fullSummary: { flexGrow: 1, justifyContent: 'center' },
  footer: { gap: spacing.sm },
  inert: { pointerEvents: 'none' },
  score: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
