import { useState } from 'react';
import { View } from 'react-native';

import { toLocalDate } from '../../src/domain/calendar';
import type { DevCommand } from '../commands';
import type { DevState } from '../devState';
import { FAKE_MODES, FAKE_NAMES } from '../fakeModes';
import { SCENARIO_NAMES } from '../scenarios/scenarios';
import { ActivityForm } from './ActivityForm';
import { PanelButton, PanelSection } from './PanelSection';

interface DevPanelProps {
  state: DevState;
  onCommand: (command: DevCommand) => void;
}

const CLOCK_COMMANDS: Record<string, DevCommand> = {
  '+1 day': { type: 'advanceClock', dayCount: 1 },
  '+1 week': { type: 'advanceClock', dayCount: 7 },
  'To the deadline': { type: 'advanceToDeadline' },
  Morning: { type: 'setTime', time: '07:00' },
  Noon: { type: 'setTime', time: '12:00' },
  Evening: { type: 'setTime', time: '19:00' },
  '23:59': { type: 'setTime', time: '23:59' },
};

export function DevPanel({ state, onCommand }: DevPanelProps) {
  const [openedAt] = useState(Date.now);
  return (
    <View>
      <PanelSection title="Scenario">
        {SCENARIO_NAMES.map(name => (
          <PanelButton
            key={name}
            label={name}
            onPress={() => onCommand({ type: 'loadScenario', name })}
          />
        ))}
      </PanelSection>
      <PanelSection
        title={`Clock: ${toLocalDate(new Date(openedAt + state.clockOffsetMs))}`}
      >
        {Object.entries(CLOCK_COMMANDS).map(([label, command]) => (
          <PanelButton
            key={label}
            label={label}
            onPress={() => onCommand(command)}
          />
        ))}
      </PanelSection>
      <ActivityForm
        onSubmit={activity => onCommand({ type: 'setActivity', activity })}
      />
      {FAKE_NAMES.map(name => (
        <PanelSection key={name} title={`Mode: ${name}`}>
          {FAKE_MODES[name].map(mode => (
            <PanelButton
              key={mode}
              label={mode}
              isSelected={state[name] === mode}
              onPress={() =>
                onCommand({ type: 'setModes', modes: { [name]: mode } })
              }
            />
          ))}
        </PanelSection>
      ))}
      {state.pendingPlan && (
        <PanelSection title={`Pending purchase: ${state.pendingPlan}`}>
          <PanelButton
            label="Approve the purchase"
            onPress={() => onCommand({ type: 'approvePurchase' })}
          />
        </PanelSection>
      )}
      {state.nextReminder !== null && (
        <PanelSection title={`Next reminder, ${state.nextReminder}`}>
          <PanelButton
            label="Tap the reminder"
            onPress={() => onCommand({ type: 'tapReminder' })}
          />
        </PanelSection>
      )}
    </View>
  );
}
