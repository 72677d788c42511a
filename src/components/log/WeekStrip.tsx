import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  addCalendarDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  findByDate,
  listDates,
  type LocalDate,
} from '../../domain/calendar';
import { getLatestChallengeDate } from '../../domain/challenge/timeline';
import type { ChallengeRecord } from '../../domain/challenge/types';
import { clampNumber } from '../../domain/numbers';
import { useToday } from '../../hooks/useStoreValues';
import {
  MIN_TOUCH_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { formatDate, formatRelativeDate } from '../../utils/dateText';
import { DatePicker } from '../forms/DatePicker';
import { Row } from '../layout/Row';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface WeekStripProps {
  record: ChallengeRecord;
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

interface DayCellProps {
  date: LocalDate;
  isSelected: boolean;
  isLogged: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

const MIN_CELL_COUNT = 4;

/** A week, or fewer days where seven full-size targets do not fit. */
function useCellCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const stripWidth = width - 2 * (SCREEN_MARGIN + SPACING.sm);
  const cellWidth = MIN_TOUCH_SIZE * Math.max(1, fontScale);
  return clampNumber(
    Math.floor(stripWidth / cellWidth),
    MIN_CELL_COUNT,
    DAYS_PER_WEEK
  );
}

export function WeekStrip({
  record: { challenge, weightEntries },
  selectedDate,
  onSelect,
}: WeekStripProps) {
  const today = useToday();
  const cellCount = useCellCount();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // Pages are counted back from the latest date that can be logged.
  const maxDate = getLatestChallengeDate(challenge, today);
  const pageIndex = Math.floor(
    countDaysBetween(selectedDate, maxDate) / cellCount
  );
  const pageEnd = addCalendarDays(maxDate, -pageIndex * cellCount);
  const dates = listDates(addCalendarDays(pageEnd, 1 - cellCount), pageEnd);

  return (
    <Card style={styles.card}>
      <Row justify="space-between" style={styles.header}>
        <Text variant="bodyStrong">
          {formatRelativeDate(selectedDate, today)}
        </Text>
        <IconButton
          icon="calendar-outline"
          label="Choose a date"
          variant="plain"
          color="primary"
          onPress={() => setIsPickerOpen(true)}
        />
      </Row>
      <View role="radiogroup" aria-label="Date" style={styles.cells}>
        {dates.map(date => (
          <DayCell
            key={date}
            date={date}
            isSelected={date === selectedDate}
            isLogged={findByDate(weightEntries, date) !== undefined}
            isDisabled={date < challenge.startDate}
            onPress={() => onSelect(date)}
          />
        ))}
      </View>
      {isPickerOpen && (
        <DatePicker
          title="Choose a date"
          date={selectedDate}
          minDate={challenge.startDate}
          maxDate={maxDate}
          onConfirm={onSelect}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

function DayCell({
  date,
  isSelected,
  isLogged,
  isDisabled,
  onPress,
}: DayCellProps) {
  const colors = useColors();
  const dotColor = isSelected ? colors.onButton : colors.user;
  return (
    <Touchable
      role="radio"
      label={`${formatDate(date, 'weekdayMonthDay')}${isLogged ? ', logged' : ''}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.button },
        isDisabled && styles.disabled,
      ]}
    >
      <Text
        variant="caption"
        color={isSelected ? 'onButton' : 'neutral'}
        numberOfLines={1}
      >
        {formatDate(date, 'weekday')}
      </Text>
      <Text variant="bodyStrong" color={isSelected ? 'onButton' : 'text'}>
        {formatDate(date, 'dayOfMonth')}
      </Text>
      <View style={[styles.dot, isLogged && { backgroundColor: dotColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: SPACING.sm, paddingTop: 0 },
  header: { paddingLeft: SPACING.sm },
  cells: { flexDirection: 'row' },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.3 },
  dot: { width: 6, height: 6, marginTop: 2, borderRadius: RADIUS.pill },
});
