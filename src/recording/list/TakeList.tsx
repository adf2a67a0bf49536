import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { EmptyState } from '@/src/components/EmptyState';
import { formatCount } from '@/src/components/formatText';
import { Notice } from '@/src/components/Notice';
import { useServices } from '@/src/services/ServicesContext';

import { StopNotice } from './StopNotice';
import { TakeRow } from './TakeRow';
import { TakesUnavailable } from './TakesUnavailable';
import { TakeAudio } from '../player/TakeAudio';
import { useTakePlayer } from '../player/useTakePlayer';
import { getTakeLibrary } from '../takes/TakeLibrary';

export function TakeList(): ReactElement {
  const { status, records, unreadableCount } = useStore(getTakeLibrary(useServices()).store.state);
  const player = useTakePlayer();
  // The newest take is open until the user picks one, or none.
  const [selection, setSelection] = useState<{ takeId: string | null } | null>(null);
  const expandedId = selection ? selection.takeId : records[0]?.id;
  const resetPlayer = useEffectEvent(player.reset);
  useEffect(() => resetPlayer(), [expandedId]);

  if (status !== 'ready') return <TakesUnavailable status={status} />;
  const header = (
    <>
      <StopNotice />
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unreadableCount, 'take')} could not be read. Nothing was deleted.`}
        />
      )}
    </>
  );
  if (records.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.fill}>
        {header}
        <EmptyState
          icon="waveform"
          title="No takes yet"
          message="Point the back of the phone at the stage and tap the red button. Howlscout adds no compressor or limiter."
        />
      </ScrollView>
    );
  }
  return (
    <>
      <FlashList
        data={records}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: take }) => (
          <TakeRow
            take={take}
            player={player}
            isExpanded={take.id === expandedId}
            onToggle={() => setSelection({ takeId: take.id === expandedId ? null : take.id })}
          />
        )}
      />
      <TakeAudio player={player} />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
