import { type LocalDate, toLocalDate } from '../../domain/calendar';
import type { ActivityDay } from '../../domain/match/types';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useConnectHealth } from '../../hooks/useConnectHealth';
import { useActiveRecord, useToday } from '../../hooks/useStoreValues';
import { formatDate, formatTime } from '../../utils/dateText';
import { ListRow } from '../ui/ListRow';

function describeConnection(
  activityDays: ActivityDay[],
  today: LocalDate
): string {
  if (activityDays.length === 0) return 'Connected';
  const syncedAt = new Date(Math.max(...activityDays.map(day => day.syncedAt)));
  const syncDate = toLocalDate(syncedAt);
  return `Connected · updated ${syncDate === today ? formatTime(syncedAt) : formatDate(syncDate)}`;
}

export function HealthRow() {
  const { displayName } = useServices().healthSource;
  const permission = useAppStore('health', state => state.permission);
  const hasSyncFailed = useAppStore(
    'health',
    state => state.syncStatus === 'failed'
  );
  const activityDays = useActiveRecord()?.activityDays ?? [];
  const today = useToday();
  const { connectHealth, openSettings, settingsDialog } = useConnectHealth();

  const status = {
    granted: describeConnection(activityDays, today),
    denied: 'Not connected',
    unavailable: `${displayName} isn’t set up`,
    unknown: hasSyncFailed ? `Couldn’t reach ${displayName}` : 'Checking…',
  }[permission ?? 'unknown'];

  return (
    <>
      <ListRow
        icon="heart"
        tone="success"
        title="Health data"
        subtitle={status}
        onPress={permission === 'granted' ? openSettings : connectHealth}
      />
      {settingsDialog}
    </>
  );
}
