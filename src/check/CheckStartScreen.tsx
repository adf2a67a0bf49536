import type { ReactElement } from 'react';

import { Screen } from '@/src/components/Screen';

export function CheckStartScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Check">
      {null}
    </Screen>
  );
}
