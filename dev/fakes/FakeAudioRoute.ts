import { PHONE_SPEAKER_ROUTE, type AudioRoute, type OutputRoute } from '@/src/audio/AudioRoute';

export class FakeAudioRoute implements AudioRoute {
  route = PHONE_SPEAKER_ROUTE;
  private readonly listeners = new Set<(route: OutputRoute) => void>();

  subscribe(listener: (route: OutputRoute) => void): () => void {
    this.listeners.add(listener);
    listener(this.route);
    return () => this.listeners.delete(listener);
  }

  setHeadphonesConnected(isHeadphones: boolean): void {
    this.route = isHeadphones ? { name: 'Wired headphones', isHeadphones } : PHONE_SPEAKER_ROUTE;
    [...this.listeners].forEach((listener) => listener(this.route));
  }
}
