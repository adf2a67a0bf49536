import type { AppPage } from '../support/AppPage';

/** Saves the current state under `name`, in each appearance and screen size. */
export type Capture = (name: string) => Promise<void>;

/** Walks from a fresh install through some states of one feature, capturing each. */
export type Tour = (app: AppPage, capture: Capture) => Promise<void>;
