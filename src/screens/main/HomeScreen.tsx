import { ActiveHome } from '../../components/home/ActiveHome';
import { EmptyHome } from '../../components/home/EmptyHome';
import { EndedHome } from '../../components/home/EndedHome';
import { useReminderTaps } from '../../hooks/useReminderTaps';
import { useLatestRecord } from '../../hooks/useStoreValues';

export function HomeScreen() {
  const record = useLatestRecord();
  useReminderTaps();

  if (!record) return <EmptyHome />;
  if (record.challenge.status !== 'active') {
    return <EndedHome record={record} />;
  }
  return <ActiveHome key={record.challenge.id} record={record} />;
}
