import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTakeRunning } from '@/src/audio/CaptureHub';
import { SOUND_BLOCKED_MESSAGE } from '@/src/audio-ui/useSoundPlayer';
import { Button } from '@/src/components/Button';
import { formatCount } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { RecordsBoundary } from '@/src/components/RecordsBoundary';
import { Screen } from '@/src/components/Screen';
import { Section } from '@/src/components/Section';
import { Text } from '@/src/components/Text';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { LevelPills } from './controls/LevelPills';
import { SoundPicker } from './controls/SoundPicker';
import { HistorySections } from './history/HistorySections';
import { requestQuizSet, useQuizHistory } from './history/useQuizHistory';
import type { QuizLevel, QuizMode } from './quizOptions';
import { useQuizOptions } from './useQuizOptions';

const MODE_DESCRIPTIONS: Record<QuizMode, string> = {
  sine: 'Name a tone, as you would a ringing monitor.',
  ab: 'Name the band that the EQ changes in a track.',
};
const LEVEL_DESCRIPTIONS: Record<QuizLevel, string> = {
  beginner: 'Six bands from 250 Hz to 8 kHz.',
  advanced: 'Of the 21 bands, 63 and 125 Hz need headphones.',
};

function describeRemainingSets(remainingSetCount: number): string {
  if (remainingSetCount === 0) return 'No free sets left. They return at midnight.';
  return `${formatCount(remainingSetCount, 'free set')} left today`;
}

export function TrainScreen(): ReactElement {
  const history = useQuizHistory();
  const isTakeRunning = useIsTakeRunning();
  const { mode, level } = useQuizOptions();
  const [, saveMode] = useUserSetting('quizMode');
  const isReady = history.status === 'ready';

  async function startQuiz(): Promise<void> {
    if (await requestQuizSet(history)) router.navigate('/quiz');
  }

  return (
    <Screen
      kind="tab"
      title="Train"
      footer={
        <>
          {isReady && Number.isFinite(history.remainingSetCount) && (
            <Text variant="footnote" color="secondaryText" isCentered>
              {describeRemainingSets(history.remainingSetCount)}
            </Text>
          )}
          <Button
            label="Start quiz"
            icon={history.remainingSetCount === 0 ? 'lock' : undefined}
            isDisabled={!isReady || isTakeRunning}
            onPress={() => void startQuiz()}
          />
        </>
      }
    >
      {isTakeRunning && <Notice icon="record" message={SOUND_BLOCKED_MESSAGE} />}
      <GroupedList>
        <ListRow
          icon="equalizer"
          title="A/B comparison"
          subtitle="Hear each band first"
          isDisabled={isTakeRunning}
          onPress={() => router.navigate('/train/ab')}
        />
      </GroupedList>
      <View style={styles.quizOptions}>
        <Section title="Quiz" footnote={`${MODE_DESCRIPTIONS[mode]} ${LEVEL_DESCRIPTIONS[level]}`}>
          <SoundPicker mode={mode} onModeChange={saveMode} />
          <LevelPills />
        </Section>
      </View>
      <RecordsBoundary state={history} noun="score">
        <HistorySections sets={history.records} />
      </RecordsBoundary>
    </Screen>
  );
}

// The open genre list overlaps the sections below.
const styles = StyleSheet.create({ quizOptions: { zIndex: 1 } });
