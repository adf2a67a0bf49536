import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useOutputRoute } from '@/src/audio/useOutputRoute';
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
import { getAudibleBandsHz } from '../bands';
import { describeQuizOptions, LEVEL_LABELS, MODE_LABELS } from '../quizOptions';
import { useQuizOptions } from '../useQuizOptions';

const RECENT_SET_COUNT = 5;

type AccuracySectionProps = { sets: readonly QuizSet[]; hasHeadphones: boolean };

function AccuracySection({ sets, hasHeadphones }: AccuracySectionProps): ReactElement {
  const options = useQuizOptions();
  const accuracies = getBandAccuracies(sets, options);
  // A band that the output cannot play is not offered for practice.
  const audibleBandsHz = getAudibleBandsHz(options.level, hasHeadphones);
  const weakest = findWeakestBand(
    accuracies.filter(({ bandHz }) => audibleBandsHz.includes(bandHz)),
  );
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
  const { isHeadphones } = useOutputRoute();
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
      <AccuracySection sets={sets} hasHeadphones={isHeadphones} />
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
