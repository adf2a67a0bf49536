import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { formatDayAndTime } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { HeaderButton } from '@/src/components/HeaderButton';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { Screen } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { useServices } from '@/src/services/ServicesContext';
import { spacing } from '@/src/theme/metrics';

import { formatByteCount, formatChannels, formatDuration } from './formatTake';
import { TakePanel } from './list/TakePanel';
import { TakesUnavailable } from './list/TakesUnavailable';
import { useTakeActions } from './list/useTakeActions';
import { TARGET_PEAK_TEXT } from './normalize/NormalizeControl';
import { TakeAudio } from './player/TakeAudio';
import { useTakePlayer } from './player/useTakePlayer';
import { useIsTakeOpen } from './recorder/useRecorderState';
import { STOP_EXPLANATIONS } from './stopMessages';
import type { Take } from './takes/Take';
import { getTakeLibrary } from './takes/TakeLibrary';
import { getFrameOffset } from './wav/wavFormat';

const WAVEFORM_HEIGHT = 160;

export function TakeScreen(): ReactElement {
  const { takeId } = useLocalSearchParams<{ takeId: string }>();
  const { status, records } = useStore(getTakeLibrary(useServices()).store.state);
  const take = records.find(({ id }) => id === takeId);
  const isTakeOpen = useIsTakeOpen();
  // A deleted take has nothing to show, and a running one belongs on the Record screen.
  const shouldLeave = useIsFocused() && status === 'ready' && (!take || isTakeOpen);
  useEffect(() => {
    if (shouldLeave) router.dismissTo('/record');
  }, [shouldLeave]);

  if (take && !isTakeOpen) return <TakeDetails take={take} />;
  return (
    <Screen kind="back" title="Take">
      {status !== 'ready' && <TakesUnavailable status={status} />}
    </Screen>
  );
}

function TakeDetails({ take }: { take: Take }): ReactElement {
  const player = useTakePlayer();
  const actions = useTakeActions(take, player);
  const byteCount = getFrameOffset(take, take.durationSec * take.sampleRate);
  return (
    <Screen
      kind="back"
      title="Take"
      actions={<HeaderButton icon="edit" label="Rename" onPress={() => void actions.rename()} />}
    >
      <View>
        <Text role="heading" variant="title">
          {take.title}
        </Text>
        <Text variant="message" color="secondaryText">
          {formatDayAndTime(take.createdAt)}
        </Text>
      </View>
      <TakePanel take={take} player={player} actions={actions} waveformHeight={WAVEFORM_HEIGHT} />
      {take.stopReason && take.stopReason !== 'user' && (
        <Notice message={STOP_EXPLANATIONS[take.stopReason]} />
      )}
      <GroupedList
        separatorInset={spacing.lg}
        footnote={`Normalize sets the loudest moment to ${TARGET_PEAK_TEXT} with one gain for the whole take. The result replaces the original.`}
      >
        <ListRow title="Length" value={formatDuration(take.durationSec)} />
        <ListRow title="Channels" value={formatChannels(take.channels)} />
        <ListRow title="Format" value="16-bit WAV" />
        <ListRow title="Sample rate" value={`${take.sampleRate / 1000} kHz`} />
        <ListRow title="Size" value={formatByteCount(byteCount)} />
      </GroupedList>
      <TakeAudio player={player} />
    </Screen>
  );
}
