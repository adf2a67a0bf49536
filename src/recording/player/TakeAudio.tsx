import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AudioTagHandle } from 'react-native-audio-api';

import { showToast } from '@/src/components/toast';
import { useServices } from '@/src/services/ServicesContext';

import type { TakePlayer, TakeStream } from './useTakePlayer';

/** Streams the player's take from disk. Render it outside a list, whose rows are recycled. */
export function TakeAudio({ player }: { player: TakePlayer }): ReactElement | null {
  return player.stream && <StreamAudio player={player} stream={player.stream} />;
}

function StreamAudio({ player, stream }: { player: TakePlayer; stream: TakeStream }): ReactElement {
  const { AudioTag } = useServices();
  const { position } = player;
  const audioRef = useRef<AudioTagHandle>(null);
  const hasStartedRef = useRef(false);
  const updatePosition = useCallback(
    (positionSec: number) => position.setState({ positionSec }),
    [position],
  );

  useEffect(
    () =>
      position.subscribe(({ positionSec, seekCount }, previousState) => {
        if (seekCount !== previousState.seekCount) audioRef.current?.seekToTime(positionSec);
      }),
    [position],
  );

  /** The library loads the file again after its end, which must not restart it. */
  function startOnce(): void {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    audioRef.current?.seekToTime(position.getState().positionSec);
    audioRef.current?.play();
  }

  function reportError(): void {
    player.pause();
    showToast('Could not play this take. Try again.', 'danger');
  }

  return (
    <View style={styles.outOfFlow}>
      <AudioTag
        ref={audioRef}
        source={stream.uri}
        context={stream.context}
        onLoad={startOnce}
        onPositionChange={updatePosition}
        onEnded={player.reset}
        onError={reportError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ outOfFlow: { position: 'absolute' } });
