let consoleErrorSpy;

beforeEach(() => {
  consoleErrorSpy = jest.spyOn(console, 'error');
});

afterEach(() => {
  const messages = consoleErrorSpy.mock.calls.map(([message]) => String(message).split('\n')[0]);
  consoleErrorSpy.mockRestore();
  expect(messages).toEqual([]);
});
