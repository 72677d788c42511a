import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../src/components/forms/Field';
import type { DayActivity } from '../devState';
import { PanelButton, PanelSection } from './PanelSection';

interface ActivityFormProps {
  onSubmit: (activity: DayActivity) => void;
}

const FIELDS = [
  { key: 'steps', label: 'Today’s steps', unit: 'steps' },
  { key: 'activeKcal', label: 'Today’s kcal', unit: 'kcal' },
] as const;

export function ActivityForm({ onSubmit }: ActivityFormProps) {
  const [activity, setActivity] = useState<DayActivity>({
    steps: 9000,
    activeKcal: 400,
  });
  return (
    <PanelSection title="Today’s activity">
      {FIELDS.map(({ key, ...fieldProps }) => (
        <View key={key} style={styles.field}>
          <Field
            {...fieldProps}
            variant="compact"
            keyboardType="number-pad"
            value={String(activity[key])}
            onChangeText={text =>
              setActivity({
                ...activity,
                [key]: Number(text.replace(/\D/g, '')),
              })
            }
          />
        </View>
      ))}
      <PanelButton label="Set activity" onPress={() => onSubmit(activity)} />
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  field: { width: 140 },
});
