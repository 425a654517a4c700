import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import type { DateTimeDialogProps } from '../../src/services/date-time-picker.ts';
import { Button } from '../../src/ui/Button.tsx';
import { Sheet } from '../../src/ui/Sheet.tsx';
import { TextField } from '../../src/ui/TextField.tsx';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm', datetime: 'yyyy-MM-dd HH:mm' };

/** Takes the value as text, in place of the platform's picker. */
export function FakeDateTimeDialog({
  title,
  mode,
  value,
  timeZone,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const pattern = PATTERNS[mode];
  const [text, setText] = useState(DateTime.fromJSDate(value, { zone: timeZone }).toFormat(pattern));
  const dateTime = DateTime.fromFormat(text, pattern, { zone: timeZone });
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="OK" isDisabled={!dateTime.isValid} onPress={() => onConfirm(dateTime.toJSDate())} />}
    >
      <TextField label="Picker value" hint={pattern} value={text} onChangeText={setText} />
    </Sheet>
  );
}
