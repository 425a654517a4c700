import { addReferenceDate } from '@fuel-fleet/domain/time-of-day';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { useFormatter } from '../../i18n/formatter-context.ts';
import { PressableField } from '../../ui/SelectField.tsx';
import { DateDialog, type DateDialogProps } from './DateDialog.tsx';

export interface DateFieldProps extends Omit<DateDialogProps, 'title' | 'onClose'> {
  label: string;
  error?: string;
  hint?: string;
}

const FORMAT_METHODS = { date: 'formatWeekdayAndDate', time: 'formatTime', datetime: 'formatDateTime' } as const;

export function DateField({ label, error, hint, ...dialogProps }: DateFieldProps): ReactNode {
  const { mode, value } = dialogProps;
  const formatter = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const isoText = mode === 'time' ? addReferenceDate(value) : value;
  return (
    <>
      <PressableField
        label={label}
        error={error}
        hint={hint}
        icon={mode === 'time' ? Clock : Calendar}
        valueText={value === '' ? undefined : formatter[FORMAT_METHODS[mode]](isoText)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateDialog {...dialogProps} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
