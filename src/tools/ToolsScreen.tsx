import type { ReactElement } from 'react';

import { formatCount } from '@/src/components/formatText';
import { Screen } from '@/src/components/Screen';
import { getOctaveDistance } from '@/src/dsp/thirdOctaves';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { BeatDots } from './metronome/BeatDots';
import { BandBars } from './speaker-check/BandBars';
import { PICTURE_WIDTH, ToolCard } from './ToolCard';
import { CentsDial } from './tuner/CentsDial';

/** A bell around 1 kHz, for the picture on the Speaker check's card. */
function getPictureBandLevel(centerHz: number): number {
  return Math.exp(-(getOctaveDistance(centerHz, 1000) ** 2) / 4);
}

export function ToolsScreen(): ReactElement {
  const [bpm] = useUserSetting('metronomeBpm');
  const [beatsPerBar] = useUserSetting('metronomeBeatsPerBar');
  const [referencePitchHz] = useUserSetting('referencePitchHz');

  return (
    <Screen kind="tab" title="Tools">
      <ToolCard
        icon="metronome"
        title="Metronome"
        subtitle={`${bpm} BPM · ${formatCount(beatsPerBar, 'beat')} per bar`}
        href="/tools/metronome"
      >
        <BeatDots beatsPerBar={beatsPerBar} beat={{ index: 0, timeSec: 0 }} />
      </ToolCard>
      <ToolCard
        icon="tuner"
        title="Tuner"
        subtitle={`Chromatic · A4 = ${referencePitchHz} Hz`}
        href="/tools/tuner"
      >
        <CentsDial cents={0} />
      </ToolCard>
      <ToolCard
        icon="speaker"
        title="Speaker check"
        subtitle="Sweep, pink noise and tones"
        href="/tools/speaker-check"
      >
        <BandBars width={PICTURE_WIDTH} height={64} getBandLevel={getPictureBandLevel} />
      </ToolCard>
    </Screen>
  );
}
