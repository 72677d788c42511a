import { type Control, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import type {
  EntryTexts,
  EntryValues,
} from '../../domain/challenge/formSchemas';
import type { WaistEntry } from '../../domain/challenge/types';
import { formatCm } from '../../domain/quantityText';
import { useToday } from '../../hooks/useStoreValues';
import { formatAge } from '../../utils/dateText';
import { WAIST_HINT } from '../forms/fieldHints';
import { FieldMessage } from '../forms/FieldMessage';
import { MeasurementField } from '../forms/MeasurementField';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { Text } from '../ui/Text';

interface WaistCardProps {
  control: Control<EntryTexts, unknown, EntryValues>;
  waistEntries: WaistEntry[];
  date: LocalDate;
}

export function WaistCard({ control, waistEntries, date }: WaistCardProps) {
  const today = useToday();
  const { errors } = useFormState({ control, name: 'waistCm' });
  const latestEntry = waistEntries.findLast(entry => entry.date <= date);

  return (
    <Card>
      <Row wraps gap="md">
        <Row gap="md" style={styles.heading}>
          <IconCircle icon="body" tone="warning" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">
              Waist{' '}
              <Text variant="caption" color="neutral">
                optional
              </Text>
            </Text>
            {latestEntry && (
              <Text variant="small" color="neutral">
                {formatCm(latestEntry.waistCm)},{' '}
                {formatAge(latestEntry.date, today)}
              </Text>
            )}
          </View>
        </Row>
        <View style={styles.field}>
          <MeasurementField
            control={control}
            name="waistCm"
            label="Waist"
            unit="cm"
            variant="compact"
          />
        </View>
      </Row>
      <FieldMessage error={errors.waistCm?.message} hint={WAIST_HINT} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  texts: { flexShrink: 1 },
  // Beside the heading where it fits; otherwise at full width below it.
  field: { flexGrow: 1, width: 106 },
});
