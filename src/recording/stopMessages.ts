import { FREE_TAKE_DURATION_SEC } from '@/src/billing/freeLimits';
import type { Tone } from '@/src/theme/palettes';

import { formatByteCount, formatDuration } from './formatTake';
import type { TakeNotice } from './recorder/TakeRecorder';
import { MIN_FREE_BYTE_COUNT } from './takes/freeSpace';
import type { StopReason } from './takes/Take';

const FREE_LIMIT_TEXT = formatDuration(FREE_TAKE_DURATION_SEC);

/** Why a take ended, where the user did not stop it. */
export const STOP_EXPLANATIONS: Record<Exclude<StopReason, 'user'>, string> = {
  'free-limit': `Stopped at ${FREE_LIMIT_TEXT}, the limit of a free take.`,
  'low-space': `Stopped because the phone had less than ${formatByteCount(MIN_FREE_BYTE_COUNT)} free.`,
  'write-error': 'Stopped because the phone could not store any more.',
  interrupted: 'Stopped for a call or another app.',
  'input-changed': 'Stopped because a microphone was plugged in or unplugged.',
  'no-signal': 'Stopped because the microphone went silent.',
  error: 'Stopped because the microphone failed.',
  recovered: 'Howlscout was closed while recording.',
  continued: 'This file is full. The recording goes on in the next part.',
};

/** `title` is for the toast and the bar on other tabs, `message` for the Record screen. */
export type NoticeText = { title: string; message: string; tone: Tone };

export function describeNotice(notice: TakeNotice): NoticeText {
  switch (notice) {
    case 'unsaved':
      return {
        title: 'Take needs repair',
        message:
          'The take could not be finished, but its sound is on the phone. Free up some space, then tap Repair.',
        tone: 'danger',
      };
    case 'recovered':
      return {
        title: 'Take recovered',
        message: `${STOP_EXPLANATIONS.recovered} The take is saved up to that moment.`,
        tone: 'success',
      };
    default:
      return {
        title:
          notice === 'free-limit' ? `Recording stopped at ${FREE_LIMIT_TEXT}` : 'Recording stopped',
        message: `${STOP_EXPLANATIONS[notice]} Your take is saved.`,
        tone: notice === 'free-limit' ? 'accent' : 'warning',
      };
  }
}
