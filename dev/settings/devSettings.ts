import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { listDevSettingDefinitions, type DevSettingName, type DevSettings } from './definitions';

export const DEV_SETTINGS_KEY = 'tankside-dev-settings';

const defaultSettings = Object.fromEntries(
  listDevSettingDefinitions().map(({ name, options }) => [name, options[0]]),
) as DevSettings;

export const useDevSettings = create<DevSettings>()(
  persist(() => defaultSettings, {
    name: DEV_SETTINGS_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Call it when the outcome is needed, so that a change in the panel applies at once. */
export function getDevSetting<Name extends DevSettingName>(name: Name): DevSettings[Name] {
  return useDevSettings.getState()[name];
}

/** Ignores a name that is no setting, and throws on a value that its setting lacks. */
export async function setDevSettings(values: Record<string, string | undefined>): Promise<void> {
  for (const { name, options } of listDevSettingDefinitions()) {
    const value = values[name];
    if (value === undefined) continue;
    if (!options.includes(value)) {
      throw new Error(`Dev setting ${name} must be one of ${options.join(', ')}; got "${value}".`);
    }
    await useDevSettings.setState({ [name]: value });
  }
}
