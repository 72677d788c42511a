import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker. The caller hides it after `onConfirm` or `onCancel`. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
