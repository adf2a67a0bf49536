import path from 'node:path';

import type { AudioBuffer } from 'react-native-audio-api';

import type { Genre } from '@/src/training/quizOptions';

import type { Channels } from './measurements';
import { createOfflineAudio } from '../testing/offlineAudio';

export const TRACK_DIRECTORY = path.resolve(__dirname, '../../assets/tracks');

/** Decodes a committed track, with no need for the tools that rendered it. */
export function decodeTrack(genre: Genre): Promise<AudioBuffer> {
  return createOfflineAudio(1).context.decodeAudioData(path.join(TRACK_DIRECTORY, `${genre}.flac`));
}

export function copyChannels(buffer: AudioBuffer): Channels {
  return Array.from({ length: buffer.numberOfChannels }, (_, index) =>
    Float32Array.from(buffer.getChannelData(index)),
  );
}
