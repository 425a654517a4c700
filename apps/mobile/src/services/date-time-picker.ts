import type { ComponentType } from 'react';

export interface DateTimeDialogProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  value: Date;
  /** The IANA zone in which the dialog shows and reads times. */
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DateTimePicker {
  /** Open while mounted. It is a component because iOS has no imperative picker. */
  Dialog: ComponentType<DateTimeDialogProps>;
}
