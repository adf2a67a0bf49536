import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatBandFrequency } from '@/src/audio-ui/formatFrequency';
import { EmptyState } from '@/src/components/EmptyState';
import { formatDayAndTime } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { spacing } from '@/src/theme/metrics';

import { AccuracyChart } from './AccuracyChart';
import { findWeakestBand, getBandAccuracies, RECENT_ANSWER_COUNT } from './bandAccuracy';
import type { QuizSet } from './quizSets';
import { createAbHref } from '../ab/abHref';
import { describeQuizOptions, LEVEL_LABELS, MODE_LABELS } from '../quizOptions';
import { useQuizOptions } from '../useQuizOptions';

const RECENT_SET_COUNT = 5;

function AccuracySection({ sets }: { sets: readonly QuizSet[] }): ReactElement {
  const options = useQuizOptions();
  const accuracies = getBandAccuracies(sets, options);
  const weakest = findWeakestBand(accuracies);
  const scope = accuracies.some(({ askedCount }) => askedCount > 0)
    ? `Last ${RECENT_ANSWER_COUNT} answers per band.`
    : 'Finish a set to fill this chart.';
  return (
    <GroupedList
      title="Accuracy per band"
      footnote={`${MODE_LABELS[options.mode]}, ${LEVEL_LABELS[options.level]}. ${scope}`}
      separatorInset={spacing.lg}
    >
      <AccuracyChart accuracies={accuracies} weakestHz={weakest?.bandHz} />
      {weakest && (
        <ListRow
          icon="train"
          iconColor="orange"
          title={`Practise ${formatBandFrequency(weakest.bandHz)}`}
          subtitle={`Your weakest: ${weakest.correctCount} of ${weakest.askedCount} correct`}
          onPress={() => router.navigate(createAbHref(weakest.bandHz, options.mode))}
        />
      )}
    </GroupedList>
  );
}

/** `sets` is newest first. */
export function HistorySections({ sets }: { sets: readonly QuizSet[] }): ReactElement {
  if (sets.length === 0) {
    return (
      <EmptyState
        icon="chart"
        title="No scores yet"
        message="Learn the bands in A/B, then finish a quiz to see which ones need practice."
      />
    );
  }
  return (
    <>
      <AccuracySection sets={sets} />
      <GroupedList title="Recent scores" separatorInset={spacing.lg}>
        {sets.slice(0, RECENT_SET_COUNT).map((set) => (
          <ListRow
            key={set.id}
            title={describeQuizOptions(set)}
            subtitle={formatDayAndTime(set.createdAt)}
            value={`${set.score} / ${set.total}`}
          />
        ))}
      </GroupedList>
    </>
  );
}
