import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

const STORAGE_KEY = 'settings';

/** Malformed `json` counts as empty, so that it cannot block every launch. */
function parseSettings(json: string | null): Partial<Settings> {
  try {
    return JSON.parse(json ?? '{}') as Partial<Settings>;
  } catch {
    return {};
  }
}

export async function readSettings(): Promise<Settings> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return { ...DEFAULT_SETTINGS, ...parseSettings(json) };
}

export function writeSettings(settings: Settings): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function clearSettings(): Promise<void> {
  return AsyncStorage.clear();
}
