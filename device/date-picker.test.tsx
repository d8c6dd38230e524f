import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/device/date-picker';
import type { DateRequest } from '@/lib/services/date-picker';

const mockShown = jest.fn((_props) => null);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: mockShown,
  DateTimePickerAndroid: { open: mockShown, dismiss: jest.fn() },
}));

async function open(request: Pick<DateRequest, 'mode' | 'value' | 'max'>) {
  const answers = { onPick: jest.fn(), onCancel: jest.fn() };
  mockShown.mockClear();
  render(<DatePicker title="When" {...request} {...answers} />);
  await waitFor(() => expect(mockShown).toHaveBeenCalled(), { timeout: 30_000 });
  return { ...answers, system: mockShown.mock.lastCall![0] };
}

test.each([
  ['date', '2027-03-01', '2027-03-28'],
  ['time', '08:00', '23:45'],
] as const)('answers with the %s on the phone’s own clock', async (mode, value, answer) => {
  const { system, onPick } = await open({ mode, value });
  act(() => system.onValueChange({}, new Date(2027, 2, 28, 23, 45)));
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(onPick.mock.calls).toEqual([[answer]]);
});

test('opens on the value, within its bounds, and can be cancelled', async () => {
  const { system, onCancel } = await open({ mode: 'date', value: '2027-03-01', max: '2027-03-05' });
  expect(system).toMatchObject({ value: new Date(2027, 2, 1), maximumDate: new Date(2027, 2, 5) });
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  else system.onDismiss();
  expect(onCancel).toHaveBeenCalledTimes(1);
});
