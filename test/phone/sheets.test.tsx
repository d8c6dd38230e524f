import { act, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { Sheet } from '@/components/ui/sheet';

const closeOuter = jest.fn();
const closeInner = jest.fn();
const sheets = (inner: boolean) => (
  <Sheet title="Hatch outcome" onClose={closeOuter}>
    {inner && <Sheet title="Move to a brooder" onClose={closeInner} />}
  </Sheet>
);

test('a sheet over a sheet shares its Modal, puts the keyboard away and takes Android’s Back', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(sheets(false));
  expect(dismiss).not.toHaveBeenCalled();

  await act(async () => screen.rerender(sheets(true)));
  expect(dismiss).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('heading')).toHaveTextContent('Move to a brooder');

  screen.UNSAFE_getByType(Modal).props.onRequestClose();
  expect(closeInner).toHaveBeenCalledTimes(1);
  expect(closeOuter).not.toHaveBeenCalled();
});
