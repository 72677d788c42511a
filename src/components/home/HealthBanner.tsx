import {
  useActions,
  useAppStore,
  useServices,
} from '../../hooks/useAppRuntime';
import { useConnectHealth } from '../../hooks/useConnectHealth';
import { Banner } from '../ui/Banner';

const REASSURANCE = 'Days without data never count as a loss.';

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
          message={`${problem} ${REASSURANCE}`}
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
      message={`We couldn’t update your steps. ${REASSURANCE}`}
      action={{ label: 'Retry', onPress: refreshToday }}
    />
  );
}
