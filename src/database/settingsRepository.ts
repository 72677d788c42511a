import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';

const STORAGE_KEY = 'settings';

export async function readSettings(): Promise<Settings> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return {
    ...DEFAULT_SETTINGS,
    ...(JSON.parse(json ?? '{}') as Partial<Settings>),
  };
}

export function writeSettings(settings: Settings): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

export function clearSettings(): Promise<void> {
  return AsyncStorage.clear();
}
