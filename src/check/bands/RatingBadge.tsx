import type { ReactElement } from 'react';

import { Badge } from '@/src/components/Badge';

import { getRatingStyle } from './ratingStyles';

export function RatingBadge({ score }: { score: number }): ReactElement {
  const { label, icon, tone } = getRatingStyle(score);
  return <Badge label={label} icon={icon} tone={tone} />;
}
