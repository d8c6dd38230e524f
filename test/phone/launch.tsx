import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

// The toasts' gestures and animations need native code.
jest.doMock('@/components/ui/toaster', () => ({
  __esModule: true,
  default: () => null,
  showNotice() {},
}));

// Each screen is compiled when it is first opened, which is slow on a cold cache.
configure({ asyncUtilTimeout: 120_000 });
jest.setTimeout(600_000);

/** Runs the shipped entry, once in a test file. */
export function launch() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('@/index');
  // Expo registers an error screen under the same name first.
  const App = register.mock.calls.findLast(([name]) => name === 'main')![1]();
  render(<App />);
}

export const tap = async (text: string | RegExp) =>
  fireEvent.press((await screen.findAllByText(text))[0]);
