import { format } from 'node:util';

// TinyBase's persister imports expo-sqlite only for auto-load, which the app never starts.
jest.mock('expo-sqlite', () => ({}));

// A test that expects an error message replaces console.error with jest.spyOn.
let errorMessages: string[] = [];

beforeEach(() => {
  console.error = (...values: unknown[]) => errorMessages.push(format(...values));
});

afterEach(() => {
  const unexpectedMessages = errorMessages;
  errorMessages = [];
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console.error:\n${unexpectedMessages.join('\n\n')}`);
  }
});
