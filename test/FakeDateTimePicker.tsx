import { View } from 'react-native';

/** Exposes its props on a host view, where confirmPicker() reads them. */
export function FakeDateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}
