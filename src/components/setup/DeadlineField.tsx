import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { addCalendarDays, countDaysBetween } from '../../domain/calendar';
import {
  DURATION_PRESETS,
  MAX_DURATION_DAYS,
  MIN_DURATION_DAYS,
} from '../../domain/challenge/pace';
import { formatDayCount } from '../../domain/quantityText';
import { useToday } from '../../hooks/useStoreValues';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatDate } from '../../utils/dateText';
import { DatePicker } from '../forms/DatePicker';
import { FIELD_BOX_STYLE } from '../forms/Field';
import { Row } from '../layout/Row';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface DeadlineFieldProps {
  durationDays: number;
  onChange: (durationDays: number) => void;
}

export function DeadlineField({ durationDays, onChange }: DeadlineFieldProps) {
  const colors = useColors();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const deadline = addCalendarDays(today, durationDays);
  const deadlineText = formatDate(deadline, 'weekdayMonthDay');
  const durationText = `in ${formatDayCount(durationDays)}`;

  return (
    <>
      <Touchable
        label="Deadline"
        accessibilityValue={{ text: `${deadlineText}, ${durationText}` }}
        onPress={() => setIsPickerOpen(true)}
        style={[
          FIELD_BOX_STYLE,
          styles.box,
          { backgroundColor: colors.card, borderColor: colors.border },
        ]}
      >
        <View style={styles.texts}>
          <Text variant="caption" color="neutral">
            Deadline
          </Text>
          <Text variant="heading">
            {deadlineText}{' '}
            <Text variant="small" color="neutral">
              {durationText}
            </Text>
          </Text>
        </View>
        <Icon name="calendar-outline" size={24} color="primary" />
      </Touchable>
      <Row wraps gap="xs" role="radiogroup" aria-label="Challenge length">
        {DURATION_PRESETS.map(dayCount => (
          <Chip
            key={dayCount}
            label={formatDayCount(dayCount)}
            isSelected={dayCount === durationDays}
            onPress={() => onChange(dayCount)}
          />
        ))}
      </Row>
      {isPickerOpen && (
        <DatePicker
          title="Choose a deadline"
          date={deadline}
          minDate={addCalendarDays(today, MIN_DURATION_DAYS)}
          maxDate={addCalendarDays(today, MAX_DURATION_DAYS)}
          onConfirm={date => onChange(countDaysBetween(today, date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1, gap: SPACING.xs },
});
