import { useState } from 'react';

import { toInstant, toLocalTime } from '../../domain/calendar';
import { DEFAULT_REMINDER_TIME } from '../../domain/reminders/reminderPlan';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppStore, useServices } from '../../hooks/useAppRuntime';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useToday } from '../../hooks/useStoreValues';
import { formatTime } from '../../utils/dateText';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { Toggle } from '../ui/Toggle';

const PROBLEM_TEXTS = {
  permissionRefused: 'Off. Notifications aren’t allowed.',
  schedulingFailed: 'Off. We couldn’t set it, so try again.',
};

export function ReminderRows() {
  const { reminders, DateTimePicker } = useServices();
  const savedTime = useAppStore(
    'settings',
    state => state.settings.reminderTime
  );
  const problem = useAppStore('reminder', state =>
    savedTime ? state.problem : null
  );
  const [setReminderTime] = useAsyncAction(
    useAppStore('reminder', state => state.setReminderTime),
    'Couldn’t change the reminder'
  );
  const [openSettings] = useAsyncAction(
    () => reminders.openSettings(),
    'Couldn’t open your phone’s settings'
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const time = savedTime ?? DEFAULT_REMINDER_TIME;
  const instant = toInstant(useToday(), time);
  const isOn = savedTime !== null && problem === null;
  const offText = problem ? PROBLEM_TEXTS[problem] : 'Off';
  useAnnouncement(problem && PROBLEM_TEXTS[problem]);

  return (
    <>
      <ListRow
        icon="notifications"
        tone="primary"
        title="Reminder"
        subtitle={isOn ? 'Daily, unless you’ve logged' : offText}
        trailing={
          <Toggle
            label="Reminder"
            isOn={isOn}
            onChange={shouldRemind =>
              setReminderTime(shouldRemind ? time : null)
            }
          />
        }
      />
      {savedTime !== null && (
        <>
          <Divider />
          <ListRow
            icon="time"
            tone="primary"
            title="Reminder time"
            value={formatTime(instant)}
            onPress={() => setIsPickerOpen(true)}
          />
        </>
      )}
      {problem === 'permissionRefused' && (
        <>
          <Divider />
          <ListRow
            icon="notifications-off"
            tone="warning"
            title="Allow notifications"
            subtitle="Opens your phone’s settings."
            onPress={openSettings}
          />
        </>
      )}
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title="Reminder time"
          value={instant}
          onConfirm={value => setReminderTime(toLocalTime(value))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
