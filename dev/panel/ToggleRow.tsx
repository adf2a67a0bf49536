import { useState, type ReactElement } from 'react';

import { ListRow } from '@/src/components/ListRow';
import { Switch } from '@/src/components/Switch';

type ToggleRowProps = { title: string; initialValue: boolean; onChange: (isOn: boolean) => void };

export function ToggleRow({ title, initialValue, onChange }: ToggleRowProps): ReactElement {
  const [isOn, setIsOn] = useState(initialValue);
  function toggle(value: boolean): void {
    setIsOn(value);
    onChange(value);
  }
  return (
    <ListRow title={title} accessory={<Switch label={title} value={isOn} onChange={toggle} />} />
  );
}
