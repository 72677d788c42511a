import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../../services/picker/DateTimePicker';
import { useColors } from '../../theme/useColors';
import { CANCEL_ACTION, Dialog } from '../ui/Dialog';

/** iOS provides the picker as a view, so the app supplies the dialog around it. */
function IosPicker({
  mode,
  title,
  value,
  onConfirm,
  onClose,
  ...limits
}: DateTimePickerProps) {
  const colors = useColors();
  const [selectedValue, setSelectedValue] = useState(value);
  return (
    <Dialog
      title={title}
      actions={[
        { label: 'Done', onPress: () => onConfirm(selectedValue) },
        CANCEL_ACTION,
      ]}
      onClose={onClose}
    >
      <SystemPicker
        testID="system-picker"
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        accentColor={colors.user}
        onValueChange={(_, newValue) => setSelectedValue(newValue)}
        style={styles.picker}
        {...limits}
      />
    </Dialog>
  );
}

/** Android provides the whole dialog. It opens once, whatever re-renders follow. */
function AndroidPicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onClose,
}: DateTimePickerProps) {
  const openPicker = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_, newValue) => {
        onClose();
        onConfirm(newValue);
      },
      onDismiss: onClose,
      onError: onClose,
    })
  );

  useEffect(() => {
    openPicker();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const NativeDateTimePicker =
  Platform.OS === 'ios' ? IosPicker : AndroidPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
