import type { ReactElement } from 'react';

import { Screen } from '@/src/components/Screen';

export function ToolsScreen(): ReactElement {
  return (
    <Screen kind="tab" title="Tools">
      {null}
    </Screen>
  );
}
