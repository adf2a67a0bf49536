import { withOpenFile, type FileStore } from '@/src/storage/FileStore';

import type { Take } from './Take';
import { countFrames, encodeWavHeader, HEADER_BYTE_COUNT } from '../wav/wavFormat';

/** A `damaged` file holds samples that its header or its record does not describe. */
export type FileCondition = 'intact' | 'damaged' | 'missing';

/** Whole frames on disk; 0 for a missing file. */
export function countStoredFrames(fileStore: FileStore, take: Take): number {
  return countFrames(take, fileStore.getByteCount(take.filePath) ?? 0);
}

export function inspectTakeFile(fileStore: FileStore, take: Take): FileCondition {
  try {
    const frameCount = countStoredFrames(fileStore, take);
    if (frameCount === 0) return 'missing';
    if (frameCount !== Math.round(take.durationSec * take.sampleRate)) return 'damaged';
    const header = withOpenFile(fileStore, take.filePath, (file) =>
      file.read(0, HEADER_BYTE_COUNT),
    );
    const isHeaderValid = encodeWavHeader(take, frameCount).every(
      (byte, index) => byte === header[index],
    );
    return isHeaderValid ? 'intact' : 'damaged';
  } catch {
    return 'damaged';
  }
}

/** Makes the header describe every whole frame on disk. Returns their duration in seconds. */
export function rewriteHeader(fileStore: FileStore, take: Take): number {
  const frameCount = countStoredFrames(fileStore, take);
  if (frameCount > 0) {
    withOpenFile(fileStore, take.filePath, (file) =>
      file.write(0, encodeWavHeader(take, frameCount)),
    );
  }
  return frameCount / take.sampleRate;
}
