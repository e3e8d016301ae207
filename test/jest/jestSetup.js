import { format } from 'node:util';

// React and React Navigation report faults (an unknown route, a duplicate key) only on the console.
const consoleMessages = [];

beforeEach(() => {
  for (const level of ['error', 'warn']) {
    jest
      .spyOn(console, level)
      .mockImplementation((...args) => consoleMessages.push(format(...args)));
  }
});

afterEach(() => {
  setTimeZone();
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
  }
});
