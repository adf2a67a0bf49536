import { Share } from 'react-native';

import { showToast } from '@/src/components/toast';

import type { Measurement, ResultNotes } from './checkResult';
import { formatResultText } from './formatResultText';

export function shareResult(result: Measurement & ResultNotes, venueName?: string): void {
  Share.share({ message: formatResultText(result, venueName) }).catch(() =>
    showToast('Could not open sharing. Try again.', 'danger'),
  );
}
