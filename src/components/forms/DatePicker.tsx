import {
  clampDate,
  type LocalDate,
  toInstant,
  toLocalDate,
} from '../../domain/calendar';
import { useServices } from '../../hooks/useAppRuntime';

interface DatePickerProps {
  title: string;
  date: LocalDate;
  minDate: LocalDate;
  maxDate: LocalDate;
  onConfirm: (date: LocalDate) => void;
  onClose: () => void;
}

/** Opens the device's picker when mounted, and converts to and from LocalDate. */
export function DatePicker({
  title,
  date,
  minDate,
  maxDate,
  onConfirm,
  onClose,
}: DatePickerProps) {
  const { DateTimePicker } = useServices();
  return (
    <DateTimePicker
      mode="date"
      title={title}
      value={toInstant(date, '12:00')}
      minimumDate={toInstant(minDate)}
      maximumDate={toInstant(maxDate, '23:59')}
      onConfirm={value =>
        onConfirm(clampDate(toLocalDate(value), minDate, maxDate))
      }
      onClose={onClose}
    />
  );
}
