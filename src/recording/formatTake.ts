import { formatCount, formatDayAndTime } from '@/src/components/formatText';

import type { Take } from './takes/Take';

/** "0:07", "4:52", "1:12:40". */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.floor(durationSec);
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const seconds = String(totalSec % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}

/** Rounds down, so that the promised time always fits. */
export function formatRemainingTime(remainingSec: number): string {
  const minutes = Math.floor(remainingSec / 60);
  if (minutes === 0) return 'phone almost full';
  if (minutes < 120) return `room for ${formatCount(minutes, 'minute')}`;
  return `room for ${formatCount(Math.floor(minutes / 60), 'hour')}`;
}

export function formatByteCount(byteCount: number): string {
  if (byteCount >= 1e9) return `${(byteCount / 1e9).toFixed(1)} GB`;
  return `${(byteCount / 1e6).toFixed(byteCount < 1e7 ? 1 : 0)} MB`;
}

export function formatChannels(channels: 1 | 2): string {
  return channels === 2 ? 'Stereo' : 'Mono';
}

export function formatTakeSummary(take: Take): string {
  const details =
    take.stopReason === null
      ? ['Needs repair']
      : [
          formatDuration(take.durationSec),
          take.normalized ? 'Normalized' : formatChannels(take.channels),
        ];
  return [formatDayAndTime(take.createdAt), ...details].join(' · ');
}
