import type { ReactElement } from 'react';

import { Screen } from '@/src/components/Screen';

export function TrainScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Train">
      {null}
    </Screen>
  );
}
