import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';
import { formatDayAndTime } from '@/src/components/formatText';
import { Text } from '@/src/components/Text';
import { useAnnouncement } from '@/src/components/useAnnouncement';
import { getFeedbackRating } from '@/src/dsp/feedback/rating';
import { spacing } from '@/src/theme/metrics';

import type { Measurement } from './checkResult';
import { NO_BAND_TITLE } from './resultWording';
import { formatBandTitle, formatNominalFrequency, type Band } from '../bands/band';
import { RatingBadge } from '../bands/RatingBadge';
import { getRatingStyle } from '../bands/ratingStyles';

function explainBand({ centerHz, score }: Band): string {
  const isNearFeedback = getFeedbackRating(score) === 'near-feedback';
  const behavior = isNearFeedback ? 'kept sounding on its own' : 'rang on after your words';
  return `${formatWholeHz(centerHz)} Hz · ${behavior}`;
}

/** The answer of a check: the band with the highest score, or that there was none. */
export function ResultHeadline({ measurement }: { measurement: Measurement }): ReactElement {
  const [topBand] = measurement.bands;
  useAnnouncement(
    topBand ? `${getRatingStyle(topBand.score).label}, ${formatBandTitle(topBand)}` : NO_BAND_TITLE,
  );
  return (
    <View style={styles.headline}>
      <View style={styles.status}>
        <RatingBadge score={topBand?.score ?? 0} />
        <Text variant="footnote" color="secondaryText">
          {formatDayAndTime(measurement.createdAt)}
        </Text>
      </View>
      {topBand ? (
        <Text role="heading" variant="largeTitle">
          about {formatNominalFrequency(topBand.centerHz)}{' '}
          <Text variant="title" weight="light" color="secondaryText">
            ({topBand.label})
          </Text>
        </Text>
      ) : (
        <Text role="heading" variant="title">
          {NO_BAND_TITLE}
        </Text>
      )}
      <Text variant="subtitle" color="secondaryText">
        {topBand ? explainBand(topBand) : 'A louder monitor or a moved mic can still feed back.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
