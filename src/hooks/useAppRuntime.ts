import { createContext, use } from 'react';
import { type ExtractState, useStore } from 'zustand';

import type { AppRuntime } from '../stores/appRuntime';
import type { AppStores } from '../stores/appStores';

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (!runtime) throw new Error('AppRuntimeContext has no provider');
  return runtime;
}

export function useServices() {
  return useAppRuntime().services;
}

export function useActions() {
  return useAppRuntime().actions;
}

export function useAppStore<Name extends keyof AppStores, Value>(
  storeName: Name,
  selectValue: (state: ExtractState<AppStores[Name]>) => Value
): Value {
  return useStore(useAppRuntime().stores[storeName], selectValue);
}
