import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { DateTimeDialogProps } from '../services/date-time-picker.ts';

type PickerOptions = Pick<DateTimeDialogProps, 'mode' | 'value' | 'timeZone' | 'minimumDate' | 'maximumDate'>;

function openPicker(
  mode: 'date' | 'time',
  { value, timeZone, minimumDate, maximumDate }: PickerOptions,
): Promise<Date | undefined> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: timeZone,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(undefined),
      onError: () => resolve(undefined),
    });
  });
}

/** Android has no combined picker, so 'datetime' asks for the date and then the time. Undefined means cancelled. */
export async function pickAndroidDateTime(options: PickerOptions): Promise<Date | undefined> {
  if (options.mode !== 'datetime') {
    return openPicker(options.mode, options);
  }
  const date = await openPicker('date', options);
  return date && openPicker('time', { ...options, value: date });
}
