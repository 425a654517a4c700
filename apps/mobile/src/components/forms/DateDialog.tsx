import { addReferenceDate } from '@fuel-fleet/domain/time-of-day';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { useReferenceData } from '../../data/queries/reference-data.ts';
import { useAccount } from '../../data/session/session-context.ts';
import type { DateTimeDialogProps } from '../../services/date-time-picker.ts';
import { useServices } from '../../services/services-context.ts';

/** The values are a `LocalDate` in 'date' mode, "HH:mm" in 'time' mode, and an `Instant` in 'datetime' mode. */
export interface DateDialogProps extends Pick<DateTimeDialogProps, 'title' | 'mode'> {
  /** An empty value opens the dialog at the current time. */
  value: string;
  minimumValue?: string;
  maximumValue?: string;
  onChange: (value: string) => void;
  onClose: () => void;
}

/** The platform's picker in the organisation's time zone. Open while mounted. */
export function DateDialog({
  title,
  mode,
  value,
  minimumValue,
  maximumValue,
  onChange,
  onClose,
}: DateDialogProps): ReactNode {
  const { Dialog } = useServices().dateTimePicker;
  const { clock } = useAccount();
  const { timeZone } = useReferenceData().organisation;
  const parseValue = (isoText: string): DateTime =>
    DateTime.fromISO(mode === 'time' ? addReferenceDate(isoText) : isoText, { zone: timeZone });
  const [initialDate] = useState(() => (value === '' ? new Date(clock.getNow()) : parseValue(value).toJSDate()));
  const precision = mode === 'date' ? 'day' : 'minute';

  function formatValue(date: Date): string {
    if (mode === 'datetime') {
      return date.toISOString();
    }
    return DateTime.fromJSDate(date, { zone: timeZone }).toFormat(mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm', {
      locale: 'en',
    });
  }

  return (
    <Dialog
      title={title}
      mode={mode}
      value={initialDate}
      timeZone={timeZone}
      minimumDate={minimumValue ? parseValue(minimumValue).toJSDate() : undefined}
      maximumDate={maximumValue ? parseValue(maximumValue).endOf(precision).toJSDate() : undefined}
      onConfirm={(date) => {
        onClose();
        onChange(formatValue(date));
      }}
      onCancel={onClose}
    />
  );
}
