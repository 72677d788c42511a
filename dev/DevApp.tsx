import { useStore } from 'zustand';

import { App } from '../src/App';
import type { AppServices } from '../src/services/AppServices';
import { generateRandomSeed } from '../src/services/seed/generateRandomSeed';
import { devClock } from './fakes/devClock';
import { devDatabase } from './fakes/devDatabase';
import { fakeBilling } from './fakes/fakeBilling';
import { fakeHealthSource } from './fakes/fakeHealthSource';
import { fakeReminders } from './fakes/fakeReminders';
import { SystemSettingsDialog } from './fakes/SystemSettingsDialog';
import { shellStore } from './shellState';

/** The services that are real on a phone and stand-ins in a browser. */
type DevAppProps = Pick<AppServices, 'haptics' | 'DateTimePicker'>;

export function DevApp(platformServices: DevAppProps) {
  const isAppRunning = useStore(shellStore, state => state.isAppRunning);
  const launchCount = useStore(shellStore, state => state.launchCount);
  const services: AppServices = {
    billing: fakeBilling,
    clock: devClock,
    database: devDatabase,
    healthSource: fakeHealthSource,
    reminders: fakeReminders,
    generateSeed: generateRandomSeed,
    ...platformServices,
  };

  return (
    <>
      {isAppRunning && <App key={launchCount} services={services} />}
      <SystemSettingsDialog />
    </>
  );
}
