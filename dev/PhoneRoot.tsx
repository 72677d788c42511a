import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { NativeDateTimePicker } from '../src/components/forms/NativeDateTimePicker';
import { Dialog } from '../src/components/ui/Dialog';
import { deviceHaptics } from '../src/services/haptics/deviceHaptics';
import { WindowProviders } from '../src/WindowProviders';
import { runCommand } from './commands';
import { DevApp } from './DevApp';
import { devStore, loadDevState } from './devState';
import { DevPanel } from './panel/DevPanel';
import { relaunchApp } from './shellState';

export function PhoneRoot() {
  const devState = useStore(devStore);
  const [isPanelOpen, setIsPanelOpen] = useState(false);

  useEffect(() => {
    void registerDevMenuItems([
      {
        name: 'Weighmate dev panel',
        callback: () => setIsPanelOpen(true),
        shouldCollapse: true,
      },
    ]);
    void relaunchApp(loadDevState);
  }, []);

  return (
    <WindowProviders>
      <DevApp haptics={deviceHaptics} DateTimePicker={NativeDateTimePicker} />
      {isPanelOpen && (
        <Dialog
          title="Dev panel"
          actions={[{ label: 'Done' }]}
          onClose={() => setIsPanelOpen(false)}
        >
          <DevPanel state={devState} onCommand={runCommand} />
        </Dialog>
      )}
    </WindowProviders>
  );
}
