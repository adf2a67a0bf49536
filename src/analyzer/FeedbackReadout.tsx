import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';
import { Badge } from '@/src/components/Badge';
import { Text } from '@/src/components/Text';
import { isSameTone } from '@/src/dsp/feedback/frequencyRange';
import { useUserSetting } from '@/src/storage/UserSettingsStore';
import { spacing } from '@/src/theme/metrics';

import type { AnalyzerStatus } from './AnalyzerRun';
import { formatNoteAndFader } from './describeFrequency';

/** The last feedback frequency. It stays, because a squeal ends before the operator looks down. */
export function FeedbackReadout({ status }: { status: AnalyzerStatus }): ReactElement {
  const { lastFeedbackHz, markersHz, log } = status;
  const [referencePitchHz] = useUserSetting('referencePitchHz');

  if (lastFeedbackHz === null) {
    return (
      <View accessible>
        <Text variant="timer" color="secondaryText" numberOfLines={1}>
          Listening
        </Text>
        <Text variant="subtitle" color="secondaryText">
          No feedback so far
        </Text>
      </View>
    );
  }

  const logEntry = log.find((entry) => isSameTone(entry.frequencyHz, lastFeedbackHz));
  return (
    <View accessible>
      <View style={styles.row}>
        <Text variant="timer" isTabular>
          {formatWholeHz(lastFeedbackHz)}
          <Text color="secondaryText"> Hz</Text>
        </Text>
        <View>
          {markersHz.length > 0 ? (
            <Badge label="Feedback" tone="danger" icon="feedback" />
          ) : (
            logEntry && (
              <Text variant="subtitle" color="secondaryText" isTabular>
                Last at {dayjs(logEntry.markedAtMs).format('HH:mm')}
              </Text>
            )
          )}
        </View>
      </View>
      <Text variant="subtitle" color="secondaryText">
        {formatNoteAndFader(lastFeedbackHz, referencePitchHz)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
