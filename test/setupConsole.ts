import { format } from 'node:util';

// Tests cause handled errors on purpose, and assert on what the user sees.
jest.mock('../src/services/logHandledError');

const consoleMessages: string[] = [];
console.error = (...args) => void consoleMessages.push(format(...args));
console.warn = console.error;

// Any other warning, such as one from React, fails the test that caused it.
afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages[0]}`);
});
