import type { ListeningProblem } from '@/src/audio/useListening';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { showToast } from '@/src/components/toast';
import { memoizeByServices } from '@/src/services/memoizeByServices';
import type { Services } from '@/src/services/Services';
import { getUserSettingsStore, type UserSettingsStore } from '@/src/storage/UserSettingsStore';

import {
  chooseChannelCount,
  confirmLowBattery,
  confirmMono,
  explainMicrophoneProblem,
  explainStorageProblem,
} from './startDialogs';
import { getTakeRecorder, type RecordOutcome, type TakeRecorder } from '../recorder/TakeRecorder';

type AttemptOutcome = RecordOutcome | ListeningProblem;

const LOW_BATTERY_LEVEL = 0.2;

/** Everything that the user is asked or told between pressing Record and the take. */
export class StartFlow {
  private readonly recorder: TakeRecorder;
  private readonly settings: UserSettingsStore;
  private isRunning = false;
  private hasMentionedBattery = false;

  constructor(private readonly services: Services) {
    this.recorder = getTakeRecorder(services);
    this.settings = getUserSettingsStore(services);
  }

  async run(): Promise<void> {
    if (this.isRunning) return;
    this.isRunning = true;
    let shouldAttempt = true;
    while (shouldAttempt) {
      const outcome = await this.attemptTake().catch(() => 'error' as const);
      shouldAttempt = await this.explainOutcome(outcome);
    }
    this.isRunning = false;
  }

  private async attemptTake(): Promise<AttemptOutcome> {
    const problem = (await this.recorder.findObstacle()) ?? (await this.findMicrophoneProblem());
    if (problem) return problem;
    if (!(await this.confirmBattery())) return 'cancelled';

    const { prefersMonoRecording, microphoneChannels } = this.settings.state.getState();
    if (prefersMonoRecording || microphoneChannels === 'mono') {
      showToast('Recording in mono');
      return this.recorder.record(1);
    }
    return microphoneChannels === 'stereo' ? this.recorder.record(2) : this.testStereoThenRecord();
  }

  private async findMicrophoneProblem(): Promise<ListeningProblem | null> {
    const { microphone } = this.services;
    if (!(await microphone.hasPermission()) && !(await microphone.requestPermission()))
      return 'denied';
    return (await microphone.isOverriddenByExternalInput()) ? 'external-input' : null;
  }

  private async confirmBattery(): Promise<boolean> {
    const level = await this.services.battery.getUnpluggedLevel().catch(() => null);
    if (level === null || level > LOW_BATTERY_LEVEL || this.hasMentionedBattery) return true;
    this.hasMentionedBattery = true;
    return confirmLowBattery(level);
  }

  private async testStereoThenRecord(): Promise<AttemptOutcome> {
    const result = await this.recorder.testStereo();
    if (result !== 'stereo') return result === 'mono' ? 'mono-input' : result;
    const channelCount = await chooseChannelCount();
    if (!channelCount) return 'cancelled';
    this.settings.update({
      microphoneChannels: 'stereo',
      prefersMonoRecording: channelCount === 1,
    });
    return this.recorder.record(channelCount);
  }

  /** Resolves with true when another attempt should follow. */
  private async explainOutcome(outcome: AttemptOutcome): Promise<boolean> {
    switch (outcome) {
      case 'recorded':
      case 'cancelled':
        return false;
      case 'take-limit':
        return requestUpgrade('takes');
      case 'mono-input':
        this.settings.update({ microphoneChannels: 'mono' });
        return confirmMono();
      case 'low-space':
      case 'write-error':
        return explainStorageProblem(outcome);
      default:
        return explainMicrophoneProblem(outcome);
    }
  }
}

export const getStartFlow = memoizeByServices((services) => new StartFlow(services));
