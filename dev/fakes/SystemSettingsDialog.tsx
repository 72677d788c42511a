import { useStore } from 'zustand';

import {
  CANCEL_ACTION,
  Dialog,
  type DialogAction,
} from '../../src/components/ui/Dialog';
import { type DevState, updateDevState } from '../devState';
import {
  returnToApp,
  shellStore,
  type SystemSettingsPage,
} from '../shellState';

const PAGE_OPTIONS: Record<
  SystemSettingsPage,
  Record<string, Partial<DevState>>
> = {
  health: {
    'Allow health access': { health: 'granted' },
    'Deny health access': { health: 'denied' },
  },
  notifications: { 'Turn notifications on': { notifications: 'granted' } },
  subscription: { 'End the subscription': { ownedPlan: null } },
};

export function openSystemSettings(page: SystemSettingsPage): Promise<void> {
  shellStore.setState({ systemSettingsPage: page });
  return Promise.resolve();
}

/** Stands in for the phone's settings app. */
export function SystemSettingsDialog() {
  const page = useStore(shellStore, state => state.systemSettingsPage);
  if (!page) return null;

  const actions = Object.entries(PAGE_OPTIONS[page]).map(
    ([label, changes]): DialogAction => ({
      label,
      variant: 'secondary',
      onPress: () => returnToApp(() => updateDevState(changes)),
    })
  );
  return (
    <Dialog
      title="System settings"
      message="A stand-in for the page that opens on a phone."
      actions={[...actions, CANCEL_ACTION]}
      onClose={() => shellStore.setState({ systemSettingsPage: null })}
    />
  );
}
