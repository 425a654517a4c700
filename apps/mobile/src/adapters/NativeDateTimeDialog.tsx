import NativePicker from '@react-native-community/datetimepicker';
import { useContext, useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { DateTimeDialogProps } from '../services/date-time-picker.ts';
import { Button } from '../ui/Button.tsx';
import { Column } from '../ui/layout.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { ColorSchemeContext } from '../ui/theme.ts';
import { pickAndroidDateTime } from './android-date-time-picker.ts';

function clampDate(date: Date, minimumDate: Date | undefined, maximumDate: Date | undefined): Date {
  if (minimumDate !== undefined && date < minimumDate) {
    return minimumDate;
  }
  return maximumDate !== undefined && date > maximumDate ? maximumDate : date;
}

function IosDialog({
  title,
  mode,
  value,
  timeZone,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps): ReactNode {
  const { t, i18n } = useTranslation();
  const colorScheme = useContext(ColorSchemeContext);
  // The picker shows the nearest bound for a value outside its range, and reports no change.
  const [selectedDate, setSelectedDate] = useState(clampDate(value, minimumDate, maximumDate));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />}
    >
      <Column align="center">
        <NativePicker
          display="spinner"
          mode={mode}
          value={selectedDate}
          timeZoneName={timeZone}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          locale={i18n.language}
          themeVariant={colorScheme}
          onValueChange={(_event, date) => setSelectedDate(date)}
        />
      </Column>
    </Sheet>
  );
}

function AndroidDialog(props: DateTimeDialogProps): ReactNode {
  const openDialog = useEffectEvent(() => pickAndroidDateTime(props));
  const reportResult = useEffectEvent((date: Date | undefined) => (date ? props.onConfirm(date) : props.onCancel()));
  useEffect(() => void openDialog().then((date) => reportResult(date)), []);
  return null;
}

export const NativeDateTimeDialog = Platform.OS === 'ios' ? IosDialog : AndroidDialog;
