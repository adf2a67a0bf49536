import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SOUND_BLOCKED_MESSAGE } from '@/src/audio-ui/useSoundPlayer';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';
import { Pills } from '@/src/components/Pills';
import { Screen } from '@/src/components/Screen';

import { BandCard } from './BandCard';
import { useAbComparison } from './useAbComparison';
import { BandGrid } from '../controls/BandGrid';
import type { TileStatus } from '../controls/BandTile';
import { LevelPills } from '../controls/LevelPills';
import { SoundPicker } from '../controls/SoundPicker';
import { VolumeSlider } from '../controls/VolumeSlider';

export function AbScreen(): ReactElement {
  const { listen, setMode, stop, isPlaying, isBlocked, audibleBandsHz, ...settings } =
    useAbComparison();
  const { mode, level, bandHz, isEqOn } = settings;

  function getTileStatus(tileHz: number): TileStatus {
    if (tileHz === bandHz) return 'selected';
    return audibleBandsHz.includes(tileHz) ? 'default' : 'needs-headphones';
  }

  return (
    <Screen
      kind="back"
      title="A/B comparison"
      footer={
        <View style={styles.transport}>
          <Button
            variant={mode === 'ab' && isPlaying ? 'secondary' : 'primary'}
            label={isPlaying ? 'Stop' : 'Play'}
            icon={isPlaying ? 'stop' : 'play'}
            isDisabled={isBlocked}
            onPress={isPlaying ? stop : () => listen()}
            style={styles.playButton}
          />
          {mode === 'ab' && (
            <Pills
              label="EQ"
              options={[
                { value: false, label: 'EQ off', isDisabled: isBlocked },
                { value: true, label: 'EQ on', isDisabled: isBlocked },
              ]}
              value={isEqOn}
              onChange={(newIsEqOn) => listen({ isEqOn: newIsEqOn })}
              style={styles.eqSwitch}
            />
          )}
        </View>
      }
    >
      {isBlocked && <Notice icon="record" message={SOUND_BLOCKED_MESSAGE} />}
      <SoundPicker mode={mode} onModeChange={setMode} />
      <BandCard {...settings} onGainChange={(gainDb) => listen({ gainDb, isEqOn: true })} />
      <BandGrid
        level={level}
        getStatus={getTileStatus}
        onPress={(newBandHz) => listen({ bandHz: newBandHz, isEqOn: true })}
      />
      <LevelPills />
      <VolumeSlider />
    </Screen>
  );
}

const styles = StyleSheet.create({
  transport: { flexDirection: 'row', gap: 6 },
  playButton: { flexGrow: 1, flexBasis: 100 },
  eqSwitch: { flexGrow: 2, flexBasis: 160 },
});
