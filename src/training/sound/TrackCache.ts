import { Asset } from 'expo-asset';
import type { AudioBuffer, BaseAudioContext } from 'react-native-audio-api';

import acoustic from '@/assets/tracks/acoustic.flac';
import jazz from '@/assets/tracks/jazz.flac';
import pop from '@/assets/tracks/pop.flac';
import rock from '@/assets/tracks/rock.flac';
import { memoizeByServices } from '@/src/services/memoizeByServices';

import type { Genre } from '../quizOptions';

const TRACK_ASSET_IDS: Record<Genre, number> = { pop, rock, jazz, acoustic };

/** Decodes from a file, because Android passes a bundled asset's id through base64 in JavaScript. */
async function decodeTrack(context: BaseAudioContext, genre: Genre): Promise<AudioBuffer> {
  const asset = await Asset.fromModule(TRACK_ASSET_IDS[genre]).downloadAsync();
  return context.decodeAudioData(asset.localUri ?? asset.uri);
}

/** Holds the most recent track only, since each one decodes to about 8 MB. */
export class TrackCache {
  private entry: { genre: Genre; buffer: Promise<AudioBuffer> } | null = null;

  async load(context: BaseAudioContext, genre: Genre): Promise<AudioBuffer> {
    if (this.entry?.genre !== genre) this.entry = { genre, buffer: decodeTrack(context, genre) };
    const { entry } = this;
    try {
      return await entry.buffer;
    } catch (error) {
      if (this.entry === entry) this.clear();
      throw error;
    }
  }

  clear(): void {
    this.entry = null;
  }
}

export const getTrackCache = memoizeByServices(() => new TrackCache());
