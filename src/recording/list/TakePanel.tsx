import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { IconButton } from '@/src/components/IconButton';
import { Notice } from '@/src/components/Notice';
import { useServices } from '@/src/services/ServicesContext';
import { spacing } from '@/src/theme/metrics';

import type { TakeActions } from './useTakeActions';
import { NormalizeControl, useNormalizePercent } from '../normalize/NormalizeControl';
import { PlayerControls } from '../player/PlayerControls';
import type { TakePlayer } from '../player/useTakePlayer';
import type { Take } from '../takes/Take';
import { inspectTakeFile } from '../takes/takeFile';

type TakePanelProps = {
  take: Take;
  player: TakePlayer;
  actions: TakeActions;
  waveformHeight: number;
};

/** A take's player and actions, or what is wrong with its file. */
export function TakePanel({ take, player, actions, waveformHeight }: TakePanelProps): ReactElement {
  const { fileStore } = useServices();
  const condition = useMemo(() => inspectTakeFile(fileStore, take), [fileStore, take]);
  const isNormalizing = useNormalizePercent(take.id) !== null;

  if (condition === 'intact') {
    return (
      <View style={styles.panel}>
        <PlayerControls
          take={take}
          player={player}
          waveformHeight={waveformHeight}
          isPlayDisabled={isNormalizing}
        />
        <NormalizeControl take={take} onStart={player.pause}>
          <IconButton icon="share" label="Share take" onPress={() => void actions.share()} />
          <IconButton icon="delete" label="Delete take" onPress={() => void actions.remove()} />
        </NormalizeControl>
      </View>
    );
  }
  return (
    <View style={styles.panel}>
      {condition === 'damaged' ? (
        <Notice
          tone="warning"
          message="This take’s file is damaged. Repair keeps all the sound that is in it."
        />
      ) : (
        <Notice
          tone="danger"
          message="This take’s file is missing or empty, so it cannot be played."
        />
      )}
      <View style={styles.buttons}>
        <Button variant="destructive" label="Delete take" onPress={() => void actions.remove()} />
        {condition === 'damaged' && (
          <Button variant="plain" label="Repair" onPress={() => void actions.repair()} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingBottom: spacing.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
