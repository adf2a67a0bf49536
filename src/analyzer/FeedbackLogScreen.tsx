import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatWholeHz } from '@/src/audio-ui/formatFrequency';
import { Badge } from '@/src/components/Badge';
import { confirmAction } from '@/src/components/dialog/confirmAction';
import { EmptyState } from '@/src/components/EmptyState';
import { formatCount } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { HeaderButton } from '@/src/components/HeaderButton';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { Screen } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { isSameTone } from '@/src/dsp/feedback/frequencyRange';
import { useUserSetting } from '@/src/storage/UserSettingsStore';
import { spacing } from '@/src/theme/metrics';

import { useAnalyzer } from './AnalyzerLayout';
import { formatNoteAndFader } from './describeFrequency';
import type { FeedbackLogEntry } from './feedbackLog';

type LogRowProps = { entry: FeedbackLogEntry; isSounding: boolean };

function LogRow({ entry, isSounding }: LogRowProps): ReactElement {
  const { frequencyHz, count, markedAtMs } = entry;
  const [referencePitchHz] = useUserSetting('referencePitchHz');
  return (
    <ListRow
      title={`${formatWholeHz(frequencyHz)} Hz`}
      subtitle={formatNoteAndFader(frequencyHz, referencePitchHz)}
      accessory={
        <View style={styles.occurrences}>
          <View>
            {isSounding ? (
              <Badge label="Now" tone="danger" icon="feedback" />
            ) : (
              <Text isTabular>{dayjs(markedAtMs).format('HH:mm:ss')}</Text>
            )}
          </View>
          <Text variant="subtitle" color="secondaryText">
            {formatCount(count, 'time')}
          </Text>
        </View>
      }
    />
  );
}

export function FeedbackLogScreen(): ReactElement {
  const { run, listening } = useAnalyzer();
  const log = useStore(run.status, (status) => status.log);
  const markersHz = useStore(run.status, (status) => status.markersHz);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Clear the feedback log?',
      message: 'Every frequency listed here is removed.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) run.clearLog();
  }

  return (
    <Screen
      kind="back"
      title="Feedback log"
      actions={
        log.length > 0 && (
          <HeaderButton icon="delete" label="Clear log" onPress={() => void confirmClear()} />
        )
      }
    >
      {listening.problem && (
        <Notice
          tone="warning"
          icon="microphoneOff"
          message="The Analyzer is not listening. Go back to start it again."
        />
      )}
      {log.length === 0 ? (
        <EmptyState
          icon="list"
          title="No feedback so far"
          message="Leave the Analyzer open. Each frequency that gets a red line is listed here with its time."
        />
      ) : (
        <GroupedList
          footnote="Latest first. The log is kept until you clear it or close the app."
          separatorInset={spacing.lg}
        >
          {log.map((entry) => (
            <LogRow
              key={entry.frequencyHz}
              entry={entry}
              isSounding={markersHz.some((markerHz) => isSameTone(markerHz, entry.frequencyHz))}
            />
          ))}
        </GroupedList>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ occurrences: { alignItems: 'flex-end' } });
