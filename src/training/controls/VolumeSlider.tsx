import type { ReactElement } from 'react';

import { Slider } from '@/src/components/Slider';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

export function VolumeSlider(): ReactElement {
  const [volume, setVolume] = useUserSetting('trainingVolume');
  return <Slider label="Volume" icon="volume" value={volume} onChange={setVolume} />;
}
