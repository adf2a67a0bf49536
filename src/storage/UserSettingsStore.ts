import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { memoizeByServices } from '@/src/services/memoizeByServices';
import { useServices } from '@/src/services/ServicesContext';

import type { KeyValueStore } from './KeyValueStore';
import { decodeRecord, encodeRecord } from './recordCodec';
import { DEFAULT_USER_SETTINGS, userSettingsSchema, type UserSettings } from './userSettings';

const SETTINGS_KEY = 'settings';

export class UserSettingsStore {
  readonly state = createStore<UserSettings>(() => DEFAULT_USER_SETTINGS);
  /** True from a failed write until the next successful one. */
  readonly hasUnsavedChanges = createStore<boolean>(() => false);
  private isLoaded = false;
  private changesBeforeLoad: Partial<UserSettings> = {};

  constructor(private readonly keyValueStore: KeyValueStore) {}

  async load(): Promise<void> {
    if (this.isLoaded) return;
    const json = await this.keyValueStore.getItem(SETTINGS_KEY);
    this.state.setState({ ...decodeRecord(userSettingsSchema, json), ...this.changesBeforeLoad });
    this.isLoaded = true;
  }

  /** Applies `changes` at once and stores them in the background. */
  readonly update = (changes: Partial<UserSettings>): void => {
    if (!this.isLoaded) this.changesBeforeLoad = { ...this.changesBeforeLoad, ...changes };
    this.state.setState(changes);
    this.write().then(
      () => this.hasUnsavedChanges.setState(false),
      () => this.hasUnsavedChanges.setState(true),
    );
  };

  private async write(): Promise<void> {
    // After a failed read at launch, writing the defaults would erase the stored settings.
    await this.load();
    const json = encodeRecord(userSettingsSchema, this.state.getState());
    await this.keyValueStore.setItem(SETTINGS_KEY, json);
  }
}

export const getUserSettingsStore = memoizeByServices(
  ({ keyValueStore }) => new UserSettingsStore(keyValueStore),
);

/** One saved setting, used like useState. */
export function useUserSetting<Name extends keyof UserSettings>(
  name: Name,
): [UserSettings[Name], (value: UserSettings[Name]) => void] {
  const store = getUserSettingsStore(useServices());
  const value = useStore(store.state, (settings) => settings[name]);
  return [value, (newValue) => store.update({ [name]: newValue })];
}
