import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// A test that expects console output replaces these spies with its own.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    jest
      .spyOn(console, method)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`unexpected console output:\n${messages.join('\n')}`);
});
