import {
  useActions,
  useAppStore,
  useServices,
} from '../../hooks/useAppRuntime';
import { useConnectHealth } from '../../hooks/useConnectHealth';
import { NO_DATA_NOTE } from '../match/matchLabels';
import { Banner } from '../ui/Banner';

/** Renders nothing while health data can be read. */
export function HealthBanner() {
  const { displayName } = useServices().healthSource;
  const { refreshToday } = useActions();
  const permission = useAppStore('health', state => state.permission);
  const hasSyncFailed = useAppStore(
    'health',
    state => state.syncStatus === 'failed'
  );
  const { connectHealth, settingsDialog } = useConnectHealth();

  if (permission === 'denied' || permission === 'unavailable') {
    const problem =
      permission === 'denied'
        ? 'We can’t read your steps.'
        : `${displayName} isn’t set up here.`;
    return (
      <>
        <Banner
          icon="footsteps"
          tone="warning"
          message={`${problem} ${NO_DATA_NOTE}`}
          action={{ label: 'Connect', onPress: connectHealth }}
        />
        {settingsDialog}
      </>
    );
  }
  if (!hasSyncFailed) return null;
  return (
    <Banner
      icon="footsteps"
      tone="warning"
      message={`We couldn’t update your steps. ${NO_DATA_NOTE}`}
      action={{ label: 'Retry', onPress: refreshToday }}
    />
  );
}
