import { createStore, type StoreApi } from 'zustand/vanilla';

import { resolveSystemLanguage } from '@/logic/language';
import { DEFAULT_SETTINGS, type Settings } from '@/logic/settings';
import { createSettingsStorage } from '@/storage/settingsStorage';

import type { StoreContext } from './storeContext';

export type SettingsStore = StoreApi<Settings> & {
  load(): Promise<void>;
  update(changes: Partial<Settings>): Promise<boolean>;
};

export function createSettingsStore(context: StoreContext): SettingsStore {
  const { services, database, i18n, runWrite } = context;
  const storage = createSettingsStorage(database);
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  function applyLanguage(): void {
    const setting = store.getState().language;
    const language =
      setting === 'system' ? resolveSystemLanguage(services.locale.getLanguageCodes()) : setting;
    if (language !== i18n.language) void i18n.changeLanguage(language);
  }

  store.subscribe(applyLanguage);
  // Android keeps the process alive when the phone's language changes.
  services.lifecycle.subscribe(applyLanguage);

  return {
    ...store,
    async load() {
      store.setState((await storage.load()) ?? DEFAULT_SETTINGS);
    },
    update: (changes) =>
      runWrite(async () => {
        const settings = { ...store.getState(), ...changes };
        await storage.save(settings);
        store.setState(settings);
      }),
  };
}
