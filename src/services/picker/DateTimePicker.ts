import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  /** Called after confirming and after cancelling. Must unmount the picker. */
  onClose: () => void;
}

/** A modal picker that opens when mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
