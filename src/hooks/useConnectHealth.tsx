import { useState } from 'react';

import { CANCEL_ACTION, Dialog } from '../components/ui/Dialog';
import { useAppStore, useServices } from './useAppRuntime';
import { useAsyncAction } from './useAsyncAction';

/**
 * `connectHealth` shows the system prompt. When that does not grant access,
 * `settingsDialog` explains where the switch is and links to it.
 */
export function useConnectHealth() {
  const { healthSource } = useServices();
  const { displayName, settingsHint } = healthSource;
  const requestAccess = useAppStore('health', state => state.requestAccess);
  const isUnavailable = useAppStore(
    'health',
    state => state.permission === 'unavailable'
  );
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const [openSettings] = useAsyncAction(
    () => healthSource.openSettings(),
    `Couldn’t open ${displayName}`
  );
  const [connectHealth] = useAsyncAction(
    async () => setIsDialogOpen((await requestAccess()) !== 'granted'),
    `Couldn’t connect to ${displayName}`
  );

  const settingsDialog = isDialogOpen && (
    <Dialog
      title={`Connect ${displayName}`}
      message={
        isUnavailable
          ? `${displayName} is missing or out of date on this phone. Everything but the daily match works without it.`
          : settingsHint
      }
      actions={[
        {
          label: isUnavailable ? `Get ${displayName}` : 'Open settings',
          onPress: openSettings,
        },
        CANCEL_ACTION,
      ]}
      onClose={() => setIsDialogOpen(false)}
    />
  );
  return { connectHealth, openSettings, settingsDialog };
}
