import type { ReactElement } from 'react';

import { Badge } from '@/src/components/Badge';

/** Marks a control that the Full version unlocks. */
export function FullBadge(): ReactElement {
  return <Badge label="Full" tone="accent" icon="lock" />;
}
