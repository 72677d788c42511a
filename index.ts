import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './src/App';
import { NativeDateTimePicker } from './src/components/forms/NativeDateTimePicker';
import { createDatabase } from './src/database/Database';
import { openDeviceConnection } from './src/database/deviceConnection';
import type { AppServices } from './src/services/AppServices';
import { createDeviceBilling } from './src/services/billing/deviceBilling';
import { systemClock } from './src/services/clock/systemClock';
import { deviceHaptics } from './src/services/haptics/deviceHaptics';
import { createDeviceHealthSource } from './src/services/health/deviceHealthSource';
import { createDeviceReminders } from './src/services/reminders/deviceReminders';
import { generateRandomSeed } from './src/services/seed/generateRandomSeed';
import { WindowProviders } from './src/WindowProviders';

void preventAutoHideAsync();

const services: AppServices = {
  billing: createDeviceBilling(),
  clock: systemClock,
  database: createDatabase(openDeviceConnection),
  haptics: deviceHaptics,
  healthSource: createDeviceHealthSource(systemClock),
  reminders: createDeviceReminders(systemClock),
  DateTimePicker: NativeDateTimePicker,
  generateSeed: generateRandomSeed,
};

function Root() {
  return createElement(WindowProviders, null, createElement(App, { services }));
}

registerRootComponent(Root);
