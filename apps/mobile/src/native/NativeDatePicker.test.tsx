import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import '../i18n/i18n';
import { createTheme } from '../theme/theme';
import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options that the platform's picker receives. */
async function openPicker(onChange = jest.fn()) {
  await render(
    <ThemeProvider theme={createTheme(false, 1)}>
      <NativeDatePicker mode="datetime" valueMs={0} minimumMs={0} onChange={onChange} />
    </ThemeProvider>,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall[0];
  await userEvent.press(screen.getByRole('button', { name: '08:00' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

test('the picker shows Taipei time', async () => {
  expect((await openPicker()).timeZoneName).toBe('Asia/Taipei');
});

test('a picked time is reported in milliseconds', async () => {
  const onChange = jest.fn();

  (await openPicker(onChange)).onValueChange({}, new Date(60_000));

  expect(onChange).toHaveBeenCalledWith(60_000);
});
