const { format } = require('node:util');

let messages = [];

// A test that expects output replaces these with `mockImplementation`.
beforeEach(() => {
  messages = [];
  for (const method of ['warn', 'error']) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      messages.push(format(...values));
    });
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(
      `Unexpected console output:\n${messages[0].slice(0, 2_000)}`
    );
  }
});
