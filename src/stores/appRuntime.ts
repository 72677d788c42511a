import type { AppServices } from '../services/AppServices';
import { createAppStores } from './appStores';
import { createChallengeActions } from './challengeActions';
import { createLifecycleActions } from './lifecycleActions';

export type AppRuntime = ReturnType<typeof createAppRuntime>;

/** Builds the state of one running app. `actions` are those that span stores. */
export function createAppRuntime(services: AppServices) {
  const stores = createAppStores(services);
  const actions = {
    ...createLifecycleActions(services, stores),
    ...createChallengeActions(services, stores),
  };
  return { services, stores, actions };
}
