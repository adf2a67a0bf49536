import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { usePalette } from '@/src/theme/usePalette';

type SwitchProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Switch({ label, value, onChange }: SwitchProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: palette.track, true: palette.green }}
      thumbColor={palette.onFill}
    />
  );
}
