import type { ReactElement } from 'react';

import { Screen } from '@/src/components/Screen';

import { TakeList } from './list/TakeList';
import { LiveTake } from './live/LiveTake';
import { useIsTakeOpen } from './recorder/useRecorderState';
import { RecordFooter } from './start/RecordFooter';

export function RecordScreen(): ReactElement {
  const isTakeOpen = useIsTakeOpen();
  return (
    <Screen kind="tab" title="Record" isScrollable={isTakeOpen} footer={<RecordFooter />}>
      {isTakeOpen ? <LiveTake /> : <TakeList />}
    </Screen>
  );
}
