import { Mutex } from 'async-mutex';
import { AudioManager, type SessionOptions } from 'react-native-audio-api';

export type SessionUse = 'playback' | 'mono-capture' | 'stereo-capture';

type SessionClient = { use: SessionUse; onInterrupted: () => void };

// allowBluetoothHFP is left out on purpose: it would route input to a headset's microphone.
const CAPTURE_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
  iosAllowHaptics: true,
};

const SESSION_OPTIONS: Record<SessionUse, SessionOptions> = {
  // Measurement mode turns off the system's gain control and filters, but uses one microphone.
  'mono-capture': { ...CAPTURE_OPTIONS, iosMode: 'measurement' },
  'stereo-capture': { ...CAPTURE_OPTIONS, iosMode: 'default' },
  // The playback category also sounds when the ringer switch is on silent.
  playback: { iosCategory: 'playback', iosMode: 'default', iosOptions: [] },
};

/** The only owner of the iOS audio session and of Android's audio focus. */
export class AudioSession {
  private readonly clients = new Set<SessionClient>();
  private readonly mutex = new Mutex();
  private appliedUse: SessionUse | null = null;

  constructor() {
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type !== 'began') return;
      // The system has deactivated the session, so the next client must apply it again.
      this.appliedUse = null;
      [...this.clients].forEach((client) => client.onInterrupted());
    });
  }

  /** Activates the session for `use`. Resolves with the function that releases it. */
  async acquire(use: SessionUse, onInterrupted: () => void): Promise<() => Promise<void>> {
    const client = { use, onInterrupted };
    const release = async (): Promise<void> => {
      this.clients.delete(client);
      // Deactivation fails while a call holds the session, which then is not ours to release.
      await this.apply().catch(() => {});
    };
    this.clients.add(client);
    try {
      await this.apply();
    } catch (error) {
      await release();
      throw error;
    }
    return release;
  }

  private apply(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const uses = [...this.clients].map((client) => client.use);
      const requiredUse = uses.find((use) => use !== 'playback') ?? uses[0];
      if (!requiredUse) {
        this.appliedUse = null;
        AudioManager.observeAudioInterruptions(false);
        await AudioManager.setAudioSessionActivity(false);
      } else if (requiredUse !== this.appliedUse) {
        AudioManager.setAudioSessionOptions(SESSION_OPTIONS[requiredUse]);
        // Transient focus lets the music that another app was playing resume afterwards.
        if (!this.appliedUse) AudioManager.observeAudioInterruptions('gainTransient');
        await AudioManager.setAudioSessionActivity(true);
        this.appliedUse = requiredUse;
      }
    });
  }
}
