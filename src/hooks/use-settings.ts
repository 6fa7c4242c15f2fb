import { createContext, useContext } from 'react';

import type { Settings } from '../domain/records/settings';
import type { Severity } from '../domain/records/severity';
import { readDeviceState, readSettings, readSeverities } from '../storage/settings-records';
import type { Storage } from '../storage/storage';

export interface CurrentSettings {
  settings: Settings;
  /** By rank, the least severe first. */
  severities: Severity[];
  hasPin: boolean;
}

export const SettingsContext = createContext<CurrentSettings | null>(null);

export async function readCurrentSettings(storage: Storage): Promise<CurrentSettings> {
  return {
    settings: await readSettings(storage),
    severities: await readSeverities(storage),
    hasPin: (await readDeviceState(storage)).pinHash !== null,
  };
}

/** Settings are loaded before the first screen, so there is no loading state. */
export function useSettings(): CurrentSettings {
  const currentSettings = useContext(SettingsContext);
  if (!currentSettings) throw new Error('useSettings requires a SettingsContext ancestor');
  return currentSettings;
}
