export type OutputRoute = { name: string; isHeadphones: boolean };

/** An unknown route counts as this one. */
export const PHONE_SPEAKER_ROUTE: OutputRoute = { name: 'Phone speaker', isHeadphones: false };

export interface AudioRoute {
  /** Reports the current route, then each change. Returns the unsubscribe function. */
  subscribe(listener: (route: OutputRoute) => void): () => void;
}
