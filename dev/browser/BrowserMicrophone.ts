import type { CaptureListener, CaptureOptions, Microphone } from '@/src/audio/Microphone';

const BLOCK_FRAME_COUNT = 2048;
const CONSTRAINTS: MediaStreamConstraints = {
  audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
};

/** Runs on the audio thread and posts each full block to the page. */
const PROCESSOR_SOURCE = `
registerProcessor('capture', class extends AudioWorkletProcessor {
  frameCount = 0;
  process([input]) {
    if (input.length === 0) return true;
    if (this.frameCount === 0) this.channels = input.map(() => new Float32Array(${BLOCK_FRAME_COUNT}));
    input.forEach((samples, index) => this.channels[index].set(samples, this.frameCount));
    this.frameCount = (this.frameCount + input[0].length) % ${BLOCK_FRAME_COUNT};
    if (this.frameCount === 0) this.port.postMessage(this.channels);
    return true;
  }
});`;

function stopTracks(stream: MediaStream | null): void {
  stream?.getTracks().forEach((track) => track.stop());
}

/** The browser's microphone, with its voice processing off. */
export class BrowserMicrophone implements Microphone {
  private stream: MediaStream | null = null;
  private context: AudioContext | null = null;

  async hasPermission(): Promise<boolean> {
    return (await navigator.permissions.query({ name: 'microphone' })).state === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    const stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS).catch(() => null);
    stopTracks(stream);
    return stream !== null;
  }

  isOverriddenByExternalInput(): Promise<boolean> {
    return Promise.resolve(false);
  }

  prepareBackgroundCapture(): Promise<void> {
    return Promise.resolve();
  }

  async start({ channelCount }: CaptureOptions, listener: CaptureListener): Promise<void> {
    this.stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    const context = (this.context = new AudioContext({ sampleRate: 48000 }));
    await context.audioWorklet.addModule(
      `data:text/javascript,${encodeURIComponent(PROCESSOR_SOURCE)}`,
    );
    const captureNode = new AudioWorkletNode(context, 'capture', {
      channelCount,
      channelCountMode: 'explicit',
      numberOfOutputs: 0,
    });
    captureNode.port.onmessage = ({ data }: MessageEvent<Float32Array[]>) =>
      listener.onBlock({ channels: data, sampleRate: context.sampleRate });
    context.createMediaStreamSource(this.stream).connect(captureNode);
  }

  async stop(onDrained?: () => Promise<void>): Promise<void> {
    stopTracks(this.stream);
    await this.context?.close();
    this.stream = null;
    this.context = null;
    await onDrained?.();
  }

  isPaused(): boolean {
    return false;
  }

  resume(): void {
    throw new Error('resume was called, but a browser never pauses capture.');
  }
}
