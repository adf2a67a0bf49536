import type { ReactElement } from 'react';

import { Screen } from '@/src/components/Screen';

export function RecordScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Record">
      {null}
    </Screen>
  );
}
