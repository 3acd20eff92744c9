const { format } = require('node:util');
const { DEFAULT_NOW, DEFAULT_TIME_ZONE, setTimeZone } = require('../clock');

let consoleMessages = [];

// React's development build captures a stack for every element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

setTimeZone(DEFAULT_TIME_ZONE);

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW) });
  jest.clearAllMocks();
  consoleMessages = [];
  for (const level of ['warn', 'error']) {
    jest.spyOn(console, level).mockImplementation((...args) => {
      consoleMessages.push(format(...args));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
