import type { ReactElement } from 'react';

import { Screen } from '@/src/components/Screen';

export function AnalyzerScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Analyze">
      {null}
    </Screen>
  );
}
