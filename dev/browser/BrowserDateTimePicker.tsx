import { useState } from 'react';

import { CANCEL_ACTION, Dialog } from '../../src/components/ui/Dialog';
import { toInstant, toLocalDate, toLocalTime } from '../../src/domain/calendar';
import type { DateTimePickerProps } from '../../src/services/picker/DateTimePicker';
import { RADIUS, SPACING } from '../../src/theme/tokens';
import { TEXT_STYLES } from '../../src/theme/typography';
import { useColors } from '../../src/theme/useColors';

/** Stands in for the phone's picker with the browser's own input. */
export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePickerProps) {
  const colors = useColors();
  const [input, setInput] = useState({
    text: mode === 'date' ? toLocalDate(value) : toLocalTime(value),
    isValid: true,
  });

  function handleConfirm() {
    onConfirm(
      mode === 'date'
        ? toInstant(input.text)
        : toInstant(toLocalDate(value), input.text)
    );
  }

  return (
    <Dialog
      title={title}
      actions={[
        { label: 'Done', isDisabled: !input.isValid, onPress: handleConfirm },
        CANCEL_ACTION,
      ]}
      onClose={onClose}
    >
      <input
        required
        type={mode}
        aria-label={mode === 'date' ? 'Date' : 'Time'}
        value={input.text}
        min={minimumDate && toLocalDate(minimumDate)}
        max={maximumDate && toLocalDate(maximumDate)}
        onChange={({ target }) =>
          setInput({ text: target.value, isValid: target.validity.valid })
        }
        style={{
          padding: SPACING.md,
          border: 'none',
          borderRadius: RADIUS.control,
          fontFamily: TEXT_STYLES.heading.fontFamily,
          fontSize: TEXT_STYLES.heading.fontSize,
          color: colors.text,
          backgroundColor: colors.muted,
          colorScheme: 'light dark',
        }}
      />
    </Dialog>
  );
}
