import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native/pure';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { NativeDateTimeDialog } from '../src/adapters/NativeDateTimeDialog.tsx';
import { i18n } from '../src/i18n/i18n.ts';
import { ColorSchemeContext } from '../src/ui/theme.ts';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-01-08T12:00Z');
const EARLIER_DATE = new Date('2027-01-05T12:00Z');
const LATER_DATE = new Date('2027-01-11T12:00Z');

const onConfirm = jest.fn();
const onCancel = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
});

function buildDialog(props = {}) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
        <ColorSchemeContext value="dark">
          <NativeDateTimeDialog
            title="Expiry date"
            mode="date"
            value={INITIAL_DATE}
            timeZone="America/Regina"
            onConfirm={(date) => onConfirm(date)}
            onCancel={() => onCancel()}
            {...props}
          />
        </ColorSchemeContext>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

if (Platform.OS === 'ios') {
  const getPickerProps = () => NativePicker.mock.lastCall[0];
  const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

  test('the picker gets the time zone, and the app’s language and theme', async () => {
    await render(buildDialog());

    expect(getPickerProps()).toMatchObject({ timeZoneName: 'America/Regina', locale: 'en-CA', themeVariant: 'dark' });
  });

  test('only Done confirms, with the last selected date', async () => {
    await render(buildDialog());
    await act(() => getPickerProps().onValueChange({}, EARLIER_DATE));
    await act(() => getPickerProps().onValueChange({}, LATER_DATE));

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]);
  });

  test.each([
    ['minimumDate', LATER_DATE],
    ['maximumDate', EARLIER_DATE],
  ])('Done confirms %s, which the picker shows for a value beyond it', async (propName, bound) => {
    await render(buildDialog({ [propName]: bound }));

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[bound]]);
  });

  test('closing the sheet cancels', async () => {
    await render(buildDialog());

    await pressButton('Close');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });
} else {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('the system dialog opens once, in the time zone, however often its parent renders', async () => {
    await render(buildDialog());
    await screen.rerender(buildDialog());

    expect(DateTimePickerAndroid.open.mock.calls).toMatchObject([[{ timeZoneName: 'America/Regina' }]]);
  });

  test('a chosen date is confirmed', async () => {
    await render(buildDialog());

    getDialogOptions().onValueChange({}, LATER_DATE);

    await waitFor(() => expect(onConfirm.mock.calls).toEqual([[LATER_DATE]]));
  });

  test.each(['onDismiss', 'onError'])('%s cancels', async (callbackName) => {
    await render(buildDialog());

    getDialogOptions()[callbackName]();

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });
}
